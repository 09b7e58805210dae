/**
 * True when saving `fields` would duplicate one of `documents`. An unchanged
 * identity passes, so the duplicates that offline devices create stay editable.
 */
export function isIdentityTaken<Fields>(
  documents: ReadonlyMap<string, Fields>,
  storedFields: Fields | undefined,
  fields: Fields,
  createIdentity: (fields: Fields) => string,
): boolean {
  const identity = createIdentity(fields);
  const hasIdentity = (candidate: Fields): boolean =>
    createIdentity(candidate) === identity;
  return (
    !(storedFields && hasIdentity(storedFields)) &&
    [...documents.values()].some(hasIdentity)
  );
}
