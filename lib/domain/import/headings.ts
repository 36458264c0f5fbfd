import { LENGTH_UNITS, type LengthUnit } from './lengths';

/** What a heading's words say about its column. Values decide where none of these fits, as in other languages. */
const WORDS = {
  date: /\b(date|day|night|datum|tag|fecha|dia|data|jour)\b/,
  start: /\b(start\w*|begin\w*|from|von|anfang|debut|inicio|inizio|desde)\b/,
  end: /\b(end|ended|endtime|stop\w*|finish\w*|to|until|bis|ende|fin|fine|fim|hasta)\b/,
  wear: /\b(wear\w*|worn|trage\w*|getragen|port|porte|uso)\b/,
  in: /\b(in|on|back|inserted|reinserted|rein|eingesetzt)\b(?! (h|hours?|min\w*|sec\w*|ms|milli\w*)\b)/,
  out: /\b(out|off|breaks?|remov\w*|paus\w*|raus|unworn|not worn|non wear)\b/,
  length: /\b(total|duration|length|time|dauer|gesamt|duree|duracion|tiempo)\b/,
  /** Numbers and dates that are about something else. */
  other:
    /\b(id|goal|target|ziel|soll|limit|percent|pct|count|number|no|streak|average|avg|remaining|left|longest|created|updated|modified|exported)\b|%|^(trays?|aligners?|set|stage|schiene|week|((wear|tray|aligner|treatment) )?days?|breaks|removals)$/,
  hours: /\b(h|hh|hrs?|hours?|std|stunden|heures?|horas?|ore|uren)\b/,
  minutes: /\b(m|mins?|minut\w*)\b/,
  seconds: /\b(s|secs?|se[ck][ou]nd\w*)\b/,
  milliseconds: /\b(ms|milli\w*)\b/,
} as const;

export type Clue = keyof typeof WORDS;

/** `wornMinutes`, `WORN_MINUTES` and `Worn (minutes)` all give `wear` and `minutes`. */
export function cluesIn(heading: string): ReadonlySet<Clue> {
  const words = heading
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]s\b/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z%]+/g, ' ')
    .trim();
  return new Set((Object.keys(WORDS) as Clue[]).filter((clue) => WORDS[clue].test(words)));
}

export function unitNamedBy(clues: ReadonlySet<Clue>): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => unit !== 'days' && clues.has(unit));
}
