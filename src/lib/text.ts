/** Joins the parts that apply into one line, such as "8 h · 30 min break". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns the first code point, so that a leading emoji is not split. */
export function getInitial(name: string): string {
  return [...name][0].toUpperCase();
}
