const MAX_UNBREAKABLE_LENGTH = 18;

function preventLineBreaks(text: string): string {
  return text.length <= MAX_UNBREAKABLE_LENGTH ? text.replaceAll(' ', '\u00A0') : text;
}

/** Joins the parts that apply, as in "8 h · 30 min break". A line wraps between short parts only. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? preventLineBreaks(part) : [])).join('\u00A0· ');
}

/** Formats as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
