interface Habits {
  /** In the language itself, so that a wearer who cannot read the screen still finds theirs. */
  name: string;
  /** What `Intl` and a page's `lang` call it. */
  tag: string;
  decimalMark: '.' | ',';
  /** Between the thousands of a number whose decimal mark is a comma. */
  groupMark: string;
  /** Whether a count takes the plural form `one`. Hermes has no `Intl.PluralRules` to ask. */
  isOne(count: number): boolean;
}

const exactlyOne = (count: number): boolean => Math.abs(count) === 1;
const underTwo = (count: number): boolean => Math.abs(count) < 2;

export const LANGUAGES = {
  en: { name: 'English', tag: 'en-GB', decimalMark: '.', groupMark: '\u00a0', isOne: exactlyOne },
  de: { name: 'Deutsch', tag: 'de', decimalMark: ',', groupMark: '.', isOne: exactlyOne },
  es: { name: 'Español', tag: 'es', decimalMark: ',', groupMark: '.', isOne: exactlyOne },
  fr: { name: 'Français', tag: 'fr', decimalMark: ',', groupMark: '\u00a0', isOne: underTwo },
  pt: { name: 'Português', tag: 'pt-BR', decimalMark: ',', groupMark: '.', isOne: underTwo },
  zh: { name: '简体中文', tag: 'zh-Hans', decimalMark: '.', groupMark: '\u00a0', isOne: () => false },
  /** English with accents, which shows up any text that missed `t`. Its dates are Greek for the same reason. */
  pseudo: { name: 'Pseudo', tag: 'el', decimalMark: ',', groupMark: '.', isOne: exactlyOne },
} satisfies Record<string, Habits>;

export type Language = keyof typeof LANGUAGES;
/** A language that has a catalog. */
export type Translated = Exclude<Language, 'en' | 'pseudo'>;

/** What a wearer can choose. */
export const OFFERED = (Object.keys(LANGUAGES) as Language[]).filter((language) => language !== 'pseudo');

/** The tag that Android and Chromium give their own pseudo-locale. */
const PSEUDO_TAG = 'en-XA';

/** The first of these tags, such as `de-AT`, that the app speaks, or else English. */
export function bestLanguage(tags: readonly (string | null | undefined)[]): Language {
  for (const tag of tags) {
    if (tag === PSEUDO_TAG) return 'pseudo';
    const base = tag?.toLowerCase().split(/[-_]/)[0];
    const language = OFFERED.find((offered) => offered === base);
    if (language) return language;
  }
  return 'en';
}
