/** Returns the elements of allowedValues that the comma-separated `text` names. */
export function parseValueList<Value extends string>(
  allowedValues: readonly Value[],
  text = '',
): Value[] {
  const values = String(text).split(',');
  return allowedValues.filter(value => values.includes(value));
}
