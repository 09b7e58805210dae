export type MetadataPart = string | false | null | undefined;

/** Joins the non-empty parts with middle dots. */
export function joinMetadata(parts: readonly MetadataPart[]): string {
  return parts.filter(Boolean).join(' · ');
}
