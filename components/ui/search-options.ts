export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
}

function wordsOf(text: string): string {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccented
    .toLowerCase()
    .replace(/[\s_/,.()]+/g, ' ')
    .trim();
}

/** Options that hold every word typed, whatever the case and accents. Those that start with the query come first. */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const wanted = wordsOf(query);
  if (wanted === '') return options;
  const words = wanted.split(' ');
  const leading: Option[] = [];
  const others: Option[] = [];
  for (const option of options) {
    const text = wordsOf(`${option.label} ${option.value} ${option.detail ?? ''}`);
    if (words.every((word) => text.includes(word))) (text.startsWith(wanted) ? leading : others).push(option);
  }
  return [...leading, ...others];
}
