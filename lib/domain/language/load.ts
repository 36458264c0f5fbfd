import { addCatalog, type Catalog } from '.';
import type { Language, Translated } from './languages';

/** Each is a file of its own in a browser. On a phone it is in the bundle, and is not run until it is asked for. */
const CATALOGS: Record<Translated, () => Promise<{ catalog: Catalog }>> = {
  de: () => import('./catalogs/de'),
  es: () => import('./catalogs/es'),
  fr: () => import('./catalogs/fr'),
  pt: () => import('./catalogs/pt'),
  zh: () => import('./catalogs/zh'),
};

/** Makes a language ready for use. Rejects when a browser cannot fetch it. */
export async function loadLanguage(language: Language): Promise<void> {
  if (language !== 'en' && language !== 'pseudo') addCatalog(language, (await CATALOGS[language]()).catalog);
}
