import {str as computeCrc32} from 'crc-32';
import type {SignatureSnapshot} from '../documents';

/** Detects that the snapshots above a signature have changed since it was drawn. Not a security measure. */
export function computeSnapshotChecksum(
  snapshots: readonly SignatureSnapshot[],
): number {
  // The terms are long and equal in all snapshots, so they are included once.
  return snapshots.reduce(
    (checksum, snapshot) =>
      computeCrc32(JSON.stringify({...snapshot, terms: undefined}), checksum),
    computeCrc32(snapshots[0]?.terms ?? ''),
  );
}
