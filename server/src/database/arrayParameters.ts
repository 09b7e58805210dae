import {types} from 'pg';

const HEADER_BYTE_COUNT = 20;
const LENGTH_BYTE_COUNT = 4;
const UUID_BYTE_COUNT = 16;
const NULL_LENGTH = -1;
/** The offset of each byte's two digits in the text of a UUID. */
const DIGIT_OFFSETS = [
  0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34,
];
/** By character code; NaN for a character that is not a hexadecimal digit. */
const DIGIT_VALUES = Array.from({length: 128}, (_, code) =>
  parseInt(String.fromCharCode(code), 16),
);

/** Formats an array parameter several times faster than pg does. Not for free text: JSON escapes control characters differently. */
export function formatArrayLiteral(values: readonly unknown[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** For string_to_table. Unlike an array literal, JSON lines need no escaping. */
export function formatJsonLines(values: readonly object[]): string {
  return values.map(value => JSON.stringify(value)).join('\n');
}

/** Returns a uuid[] parameter in PostgreSQL's binary format. Parsing ids from text takes a tenth of its time in a push. */
export function encodeUuidArray(ids: readonly (string | undefined)[]): Buffer {
  const buffer = Buffer.allocUnsafe(
    HEADER_BYTE_COUNT + ids.length * (LENGTH_BYTE_COUNT + UUID_BYTE_COUNT),
  );
  let offset = 0;
  // Dimension count, null flag, element type, element count and lower bound.
  for (const field of [1, 1, types.builtins.UUID, ids.length, 1]) {
    offset = buffer.writeInt32BE(field, offset);
  }
  for (const id of ids) {
    if (typeof id !== 'string') {
      offset = buffer.writeInt32BE(NULL_LENGTH, offset);
      continue;
    }
    offset = buffer.writeInt32BE(UUID_BYTE_COUNT, offset);
    for (const digitOffset of DIGIT_OFFSETS) {
      const byte =
        DIGIT_VALUES[id.charCodeAt(digitOffset)]! * 16 +
        DIGIT_VALUES[id.charCodeAt(digitOffset + 1)]!;
      if (Number.isNaN(byte)) {
        throw new TypeError(`id=${id} is not a UUID`);
      }
      buffer[offset++] = byte;
    }
  }
  return buffer.subarray(0, offset);
}
