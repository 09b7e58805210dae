export type MetadataPart = string | false | null | undefined;

/** Joins the non-empty parts with middle dots. */
export function joinMetadata(parts: readonly MetadataPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the first `maxCount` names with commas. An ellipsis replaces the others. */
export function joinTruncatedList(
  names: readonly string[],
  maxCount = 12,
): string {
  return names
    .slice(0, maxCount + 1)
    .fill('…', maxCount)
    .join(', ');
}
