export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  /** Other names, which are not shown. Typing one in full puts the option at the top. */
  aliases?: string[];
}

function wordsOf(text: string): string {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccented
    .toLowerCase()
    .replace(/[\s_/,.()]+/g, ' ')
    .trim();
}

/**
 * Options that hold every word typed, whatever the case and accents. Those that hold the query as whole words come
 * first, so that India comes before Indianapolis. Within each kind, those with a line that starts with it lead.
 */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const wanted = wordsOf(query);
  if (wanted === '') return options;
  const words = wanted.split(' ');
  const named: Option[] = [];
  const ranks: Option[][] = [[], [], [], []];
  for (const option of options) {
    const text = wordsOf(`${option.label} ${option.value} ${option.detail ?? ''}`);
    const leads = text.startsWith(wanted) || wordsOf(option.detail ?? '').startsWith(wanted);
    const rank = (` ${text} `.includes(` ${wanted} `) ? 0 : 2) + (leads ? 0 : 1);
    if (option.aliases?.some((alias) => wordsOf(alias) === wanted)) named.push(option);
    else if (words.every((word) => text.includes(word))) ranks[rank].push(option);
  }
  return [...named, ...ranks.flat()];
}
