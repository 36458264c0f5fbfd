/** Gives each request and each mail a language, so that `t` needs none passed to it. */
import { AsyncLocalStorage } from 'node:async_hooks';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { addCatalog, type Catalog, takeLanguageFrom } from '@/lib/domain/language';
import { catalog as de } from '@/lib/domain/language/catalogs/de';
import { catalog as es } from '@/lib/domain/language/catalogs/es';
import { catalog as fr } from '@/lib/domain/language/catalogs/fr';
import { catalog as pt } from '@/lib/domain/language/catalogs/pt';
import { catalog as zh } from '@/lib/domain/language/catalogs/zh';
import { bestLanguage, type Language, type Translated } from '@/lib/domain/language/languages';

const CATALOGS: Record<Translated, Catalog> = { de, es, fr, pt, zh };
for (const [language, catalog] of Object.entries(CATALOGS)) addCatalog(language as Translated, catalog);

const taskLanguage = new AsyncLocalStorage<Language>();
takeLanguageFrom(() => taskLanguage.getStore());

/** All that `work` words is in this language, also after it has waited for something. */
export function inLanguage<Result>(language: Language, work: () => Result): Result {
  // From its first use on, the storage slows every promise a little. A server that only speaks English is spared that.
  return language === (taskLanguage.getStore() ?? 'en') ? work() : taskLanguage.run(language, work);
}

/** Browsers list their languages in order of preference, so the weights are not read. */
export function languageOf({ headers }: FastifyRequest): Language {
  return bestLanguage(headers['accept-language']?.split(',').map((range) => range.split(';')[0].trim()) ?? []);
}

export function answerInRequestLanguage(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => inLanguage(languageOf(request), done));
  // A body arrives in the socket's own events, which know nothing of the request's language.
  app.addHook('preValidation', (request, _reply, done) => inLanguage(languageOf(request), done));
}
