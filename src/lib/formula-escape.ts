/**
 * Matches text that a spreadsheet would run as a formula, also after apostrophes. Escaping text
 * that already starts with an apostrophe makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

/** Removes the apostrophe that the CSV export puts before text that matches `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
