import {splitIntoBatches} from '../collection.utils';
import type {Entry} from './document.utils';
import type {DeviceHistory} from './documents.types';
import {SEGMENTS_PER_READ, type LogSnapshot, type Segment} from './LogSnapshot';

interface ScannedSegment<Row> {
  ids: string[];
  /** The segment's latest versions that match or are deleted. */
  entries: Row[];
  firstServerUpdatedAt: string;
}

/** Reads an entry log backwards and keeps only the matches, because a whole log can exceed a phone's memory. */
export class RecentEntryScanner<Row extends Entry> {
  private readonly scannedSegments = new WeakMap<
    Segment,
    ScannedSegment<Row>
  >();

  constructor(private readonly isMatch: (entry: Row) => boolean) {}

  /** Returns the matching `writes`, and every match since a time that yields at least `minCount`. */
  async readEntries(
    log: LogSnapshot<Row>,
    writes: readonly Row[],
    minCount: number,
    signal?: AbortSignal,
  ): Promise<Omit<DeviceHistory<Row>, 'isComplete'>> {
    const pending = this.scanVersions(writes);
    const pendingIds = new Set(pending.ids);
    const visitedIds = new Set(pending.ids);
    const entries = pending.entries;
    // An entry is captured before it is synced, so an unread segment holds none after this time.
    let startTime = '';
    const listMatches = (): Row[] =>
      entries.filter(
        ({id, deleted, capturedAt}) =>
          !deleted && (capturedAt >= startTime || pendingIds.has(id)),
      );

    const batches = splitIntoBatches(
      [...log.segments].reverse(),
      SEGMENTS_PER_READ,
    );
    do {
      for (const segment of await this.scanSegments(log, batches.shift())) {
        entries.push(...segment.entries.filter(({id}) => !visitedIds.has(id)));
        segment.ids.forEach(id => visitedIds.add(id));
        startTime = batches.length > 0 ? segment.firstServerUpdatedAt : '';
      }
    } while (
      batches.length > 0 &&
      (entries.length < minCount || listMatches().length < minCount) &&
      !signal?.aborted
    );
    return {
      documents: listMatches(),
      deletedIds: new Set(
        entries.filter(entry => entry.deleted).map(entry => entry.id),
      ),
      isTruncated: batches.length > 0,
    };
  }

  private async scanSegments(
    log: LogSnapshot<Row>,
    segments: readonly Segment[] = [],
  ): Promise<ScannedSegment<Row>[]> {
    const {scannedSegments} = this;
    const newSegments = segments.filter(
      segment => !scannedSegments.has(segment),
    );
    const contents = await log.readSegments(newSegments);
    newSegments.forEach((segment, index) =>
      scannedSegments.set(segment, this.scanVersions(contents[index] ?? [])),
    );
    return segments.flatMap(segment => scannedSegments.get(segment) ?? []);
  }

  private scanVersions(versions: readonly Row[]): ScannedSegment<Row> {
    const latestVersions = new Map<string, Row>();
    versions.forEach(entry => latestVersions.set(entry.id, entry));
    return {
      ids: [...latestVersions.keys()],
      entries: [...latestVersions.values()].filter(
        entry => entry.deleted || this.isMatch(entry),
      ),
      firstServerUpdatedAt: versions[0]?.serverUpdatedAt ?? '',
    };
  }
}
