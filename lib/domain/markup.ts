/** HTML that is safe to place in a page as it stands. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | Markup[] | string | number | false | null;

function sourceOf(part: Part): string {
  if (part === false || part === null) return '';
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return typeof part === 'object'
    ? part.source
    : String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** Every string placed in the template is escaped, so the wearer's text cannot become markup. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + sourceOf(parts[index - 1]) + literal) };
}
