const DIGITS = '0123456789';
const HEX_GROUP_PATTERN = /[0-9a-f]{4}/gi;
const DECIMAL_GROUP_PATTERN = /\d{5}/g;
const PAYLOAD_PATTERN = /^0123456789(\d{40})$/;
const UUID_SEGMENTS_PATTERN = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;

/**
 * Returns the text of a plant's QR label: the digits 0 to 9, then each 16 bits of
 * plantId as 5 decimal digits. A keyboard-style scanner sends key positions, which
 * the host's layout maps to other characters (é for 2 on AZERTY); the prefix reveals that mapping.
 */
export function encodeLabelPayload(plantId: string): string {
  return (
    DIGITS +
    plantId
      .replace(/-/g, '')
      .replace(HEX_GROUP_PATTERN, group =>
        String(parseInt(group, 16)).padStart(5, '0'),
      )
  );
}

/** Returns the plant id, or undefined when `text` is not a label payload. */
export function decodeLabelPayload(text: string): string | undefined {
  const characters = Array.from(text.trim());
  const alphabet = characters.slice(0, DIGITS.length);
  const digits = characters
    .map(character => alphabet.indexOf(character))
    .join('');
  const hexDigits = PAYLOAD_PATTERN.exec(digits)?.[1]?.replace(
    DECIMAL_GROUP_PATTERN,
    group => Number(group).toString(16).padStart(4, '0'),
  );
  return UUID_SEGMENTS_PATTERN.exec(hexDigits ?? '')
    ?.slice(1)
    .join('-');
}
