const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SURROGATE_PATTERN = /[\ud800-\udfff]/g;
const DIGIT_RUN_PATTERN = /0*(\d{1,99})/g;
/** Printable ASCII whose only number is at its end, as in most plant codes. */
const NUMBERED_TEXT_PATTERN = /^[ -/:-~]*\d{1,99}$/;
const DIGIT_PATTERN = /\d/;

/** Returns the identity of a plant code: codes are unique without regard to case. */
export function normalizePlantCode(code: string): string {
  return code.trim().normalize('NFC').toLowerCase();
}

/** Returns the identity of a name, ignoring case and spacing. */
export function normalizeName(name: string): string {
  return normalizePlantCode(name).replace(/\s+/g, ' ');
}

/** Folds case and accents, so that the query "sud" matches "Süd". */
export function createSearchKey(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? text
        .normalize('NFD')
        .replace(COMBINING_MARK_PATTERN, '')
        .toLowerCase()
        .replace(/ß/g, 'ss')
        .replace(/ς/g, 'σ')
        .replace(/ł/g, 'l')
        .replace(/ø/g, 'o')
    : text.toLowerCase();
}

function prefixWithLength(digits: string): string {
  return (digits.length < 10 ? '0' : '') + digits.length + digits;
}

function createNumberedSortKey(text: string): string {
  const prefixLength = text.search(DIGIT_PATTERN);
  let digitIndex = prefixLength;
  while (text[digitIndex] === '0' && digitIndex < text.length - 1) {
    digitIndex += 1;
  }
  return (
    text.slice(0, prefixLength).toLowerCase() +
    prefixWithLength(text.slice(digitIndex))
  );
}

/**
 * Returns a key whose binary order is natural order (P-2 before P-10), ignoring
 * case and accents. JavaScript's `<` and PostgreSQL's COLLATE "C" agree on it.
 */
export function createSortKey(text: string): string {
  // The general case takes several times the time and memory in an interpreter.
  if (NUMBERED_TEXT_PATTERN.test(text)) {
    return createNumberedSortKey(text);
  }
  return (
    createSearchKey(text)
      .replace(DIGIT_RUN_PATTERN, (_match, digits: string) =>
        prefixWithLength(digits),
      )
      // UTF-16 and UTF-8 order differ for surrogate pairs, so they are escaped.
      .replace(
        SURROGATE_PATTERN,
        codeUnit => `\ufffd${codeUnit.charCodeAt(0).toString(16)}`,
      )
  );
}

export function compareKeys<Key extends string | number>(
  left: Key,
  right: Key,
): number {
  return left < right ? -1 : left > right ? 1 : 0;
}
