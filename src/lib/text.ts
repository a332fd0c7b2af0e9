const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Groups thousands and keeps at most one decimal. The app's text is English, so this is too. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function pluralize(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** `1 day`, `1,234 days` */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}

export function formatDayCount(count: number): string {
  return formatCount(count, 'day');
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** Lowercases `text`, strips its accents and straightens its apostrophes, for search. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns a predicate that is true for text that contains every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

/** Joins the non-empty `parts` of an accessibility label with commas. */
export function joinLabelParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
