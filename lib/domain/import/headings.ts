import { LENGTH_UNITS, type LengthUnit } from './lengths';

/** What a heading's words say about its column. Values decide where none of these fits, as in other languages. */
const WORDS = {
  date: /\b(date|day|night|datum|tag|fecha|dia|data|jour)\b/,
  start: /\b(start\w*|begin\w*|from|von|anfang|debut|inicio|inizio|desde)\b/,
  end: /\b(end|ended|endtime|stop\w*|finish\w*|to|until|bis|ende|fin|fine|fim|hasta)\b/,
  wear: /\b(wear\w*|worn|trage\w*|getragen|port|porte|uso)\b/,
  in: /\b(in|on|back|insert|inserted|reinserted|rein|eingesetzt)\b(?! (h|hours?|min\w*|sec\w*|ms|milli\w*)\b)/,
  out: /\b(out|off|breaks?|remov\w*|paus\w*|raus)\b/,
  total: /\b(total|sum|summe|gesamt)\b/,
  length: /\b(duration|length|dauer|duree|duracion|tiempo)\b/,
  time: /\btime\b/,
  /** A column that says what each row is about. */
  kind: /\b(activity|action|event|type|kind|state|project|task|name|category|description|aktivitat|aktion|projekt)\b/,
  note: /\b(notes?|comments?|remarks?|notiz\w*)\b/,
  /** Numbers and dates that are about something else. */
  other:
    /\b(id|goal|target|ziel|soll|limit|percent|pct|count|number|no|streak|average|avg|remaining|left|longest|created|updated|modified|exported|days (in|on|worn))\b|%|^(trays?|aligners?|set|stage|schiene|week|((wear|tray|aligner|treatment) )?days?|breaks|removals)$/,
  hours: /\b(h|hh|hrs?|hours?|std|stunden|heures|horas|ore|uren)\b/,
  minutes: /\b(m|mins?|minut\w*)\b/,
  seconds: /\b(s|secs?|se[ck][ou]nd\w*)\b/,
  milliseconds: /\b(ms|milli\w*)\b/,
  clock: /\bhh? ?mm\b/,
  utc: /\butc$/,
} as const;

/** These only qualify a heading, as in “Hours worn (goal 22)” and “Wear excluding breaks”. */
const ASIDE =
  /\((goal|target|ziel)\W*\d[^)]*\)|\bout of \d+|\butc ?[+-]\d+|\b(excl\w*\.?|minus|less|without|ohne) (breaks|pausen)\b/g;
const NOT_WORN = /\b((not|non|nicht) (wear\w*|worn|in|getragen|porte)|unworn|without|ohne|tragepaus\w*)\b/g;

export type Clue = keyof typeof WORDS;

/** `wornMinutes`, `WORN_MINUTES` and `Worn (minutes)` all give `wear` and `minutes`. */
export function cluesIn(heading: string): ReadonlySet<Clue> {
  const words = heading
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]s\b/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(ASIDE, '')
    .replace(/[^a-z%]+/g, ' ')
    .replace(NOT_WORN, 'out')
    .trim();
  return new Set((Object.keys(WORDS) as Clue[]).filter((clue) => WORDS[clue].test(words)));
}

/** The side that a tap's label names, such as “In”, “Took them out” or “removed”. */
export function sideNamedBy(label: string): 'in' | 'out' | undefined {
  const clues = cluesIn(label);
  const isIn = clues.has('in') || clues.has('wear');
  return isIn === clues.has('out') ? undefined : isIn ? 'in' : 'out';
}

export function unitNamedBy(clues: ReadonlySet<Clue>): LengthUnit | undefined {
  return clues.has('clock') ? 'clock' : LENGTH_UNITS.find((unit) => unit !== 'days' && clues.has(unit));
}
