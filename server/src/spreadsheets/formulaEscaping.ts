/**
 * Matches the CSV values that get a leading apostrophe: those that a spreadsheet
 * would evaluate, except negative numbers. A value that already looks escaped
 * matches too, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1))
    ? text.slice(1)
    : text;
}
