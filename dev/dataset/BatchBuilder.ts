import type {CalendarDate, Instant} from '@frondlet/core/dates';
import type {DocumentWrite} from '@frondlet/core/sync';
import {
  renderPlantSvg,
  renderSignatureSvg,
  type PlantIllustration,
} from '../illustrations';
import {SeededRandom} from '../SeededRandom';
import {
  DATASET_SIZES,
  HISTORY_DAY_COUNT,
  type DatasetBatch,
  type DatasetImage,
  type DatasetOptions,
  type DatasetSize,
} from './dataset.types';

// 08:00 to 16:00 UTC lies within one calendar date from UTC-8 to UTC+7.
const WORKDAY_START = 'T08:00:00Z';
const WORKDAY_END = 'T16:00:00Z';
const PHOTO_SIZE_PX = 640;

/** Holds the simulated clock and author, and collects the documents and images of one day. */
export class BatchBuilder {
  readonly random: SeededRandom;
  readonly size: DatasetSize;
  date: CalendarDate = '';
  time: Instant = '';
  userId = '';
  private timeMs = 0;
  private endTimeMs = 0;
  private readonly writesById = new Map<string, DocumentWrite>();
  private readonly imageIdsByPoolKey = new Map<string, string>();
  private readonly images: DatasetImage[] = [];

  constructor(readonly options: DatasetOptions) {
    this.random = new SeededRandom(options.seed);
    this.size = DATASET_SIZES[options.size];
  }

  startDay(date: CalendarDate): void {
    this.date = date;
    this.timeMs = Date.parse(date + WORKDAY_START);
    this.endTimeMs = Date.parse(date + WORKDAY_END);
    this.advanceClock();
    this.selectAuthor();
  }

  finishDay(): DatasetBatch {
    const writes = [...this.writesById.values()];
    this.writesById.clear();
    return {syncedAt: this.time, writes, images: this.images.splice(0)};
  }

  selectAuthor(): void {
    this.userId = this.random.pickItem(this.options.userIds);
  }

  /** Each step is a fraction of the remaining time, so the clock never passes WORKDAY_END. */
  advanceClock(): Instant {
    const stepCount = this.size.entryCount / HISTORY_DAY_COUNT + 15;
    this.timeMs +=
      ((this.endTimeMs - this.timeMs) / stepCount) *
      this.random.nextFloat(0.5, 1.5);
    this.time = new Date(this.timeMs).toISOString();
    return this.time;
  }

  /** Replaces an earlier version of the same day, and keeps the order of last change. */
  addWrite(write: DocumentWrite): void {
    this.writesById.delete(write.document.id);
    this.writesById.set(write.document.id, write);
  }

  addPhoto(illustration: PlantIllustration): string {
    return this.addImage(
      `${illustration.growthHabit} ${illustration.potStyle?.description}`,
      'jpeg',
      () => renderPlantSvg({...illustration, size: PHOTO_SIZE_PX}),
    );
  }

  addSignatureImage(svgPath: string): string {
    return this.addImage('signature', 'png', () => renderSignatureSvg(svgPath));
  }

  private addImage(
    poolKey: string,
    format: DatasetImage['format'],
    renderSvg: () => string,
  ): string {
    // Drawn before the lookup, so that sharesImages does not change the history.
    const id = this.random.nextId();
    const pooledId = this.imageIdsByPoolKey.get(poolKey);
    if (pooledId) {
      return pooledId;
    }
    if (this.options.sharesImages) {
      this.imageIdsByPoolKey.set(poolKey, id);
    }
    this.images.push({id, format, svg: renderSvg()});
    return id;
  }
}
