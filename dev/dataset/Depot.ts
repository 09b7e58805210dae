import {addCalendarDays, type CalendarDate} from '@frondlet/core/dates';
import type {BatchBuilder} from './BatchBuilder';
import {CONDITIONS, type Condition, type EntryRecorder} from './EntryRecorder';
import {recordStatusChange, type StockItem} from './masterData';
import {DEPOT_LOCATION} from './sites';

/** Tracks the plants that are not rented: available, or in care until a release date. */
export class Depot {
  private readonly releaseDatesByItem = new Map<StockItem, CalendarDate>();

  constructor(
    private readonly builder: BatchBuilder,
    private readonly entries: EntryRecorder,
    private readonly availableItems: StockItem[],
  ) {}

  /** Removes up to `count` random items from the available stock. */
  takeItems(count: number): StockItem[] {
    const items = this.availableItems;
    return Array.from({length: Math.min(count, items.length)}, () => {
      const index = this.builder.random.nextInteger(0, items.length - 1);
      return items.splice(index, 1)[0]!;
    });
  }

  restockItem(item: StockItem): void {
    this.availableItems.push(item);
  }

  /** Retires a dead plant, puts a poor one in care and restocks any other. */
  receiveItem(item: StockItem, {plantRating}: Condition): void {
    const {builder} = this;
    if (plantRating === 'dead') {
      const updatedAt = builder.advanceClock();
      recordStatusChange(builder, item, {status: 'retired', updatedAt});
    } else if (plantRating === 'poor') {
      this.entries.recordCare(
        {plantId: item.plant.id, location: DEPOT_LOCATION},
        'pestTreatment',
        {inCare: true, note: 'Quarantined in the greenhouse.'},
      );
      recordStatusChange(builder, item, {status: 'inCare'});
      const dayCount = builder.random.nextInteger(14, 28);
      this.releaseDatesByItem.set(
        item,
        addCalendarDays(builder.date, dayCount),
      );
    } else {
      this.restockItem(item);
    }
  }

  releaseRecoveredItems(): void {
    for (const [item, releaseDate] of this.releaseDatesByItem) {
      if (releaseDate <= this.builder.date) {
        const context = {plantId: item.plant.id, location: DEPOT_LOCATION};
        this.entries.recordCondition(context, CONDITIONS.good);
        this.entries.recordCare(context, 'repotting');
        recordStatusChange(this.builder, item, {status: 'available'});
        this.releaseDatesByItem.delete(item);
        this.restockItem(item);
      }
    }
  }

  /** Rates `count` plants as poor. Every third stays available and is not rented out again. */
  inspectStock(count: number): void {
    this.takeItems(count).forEach((item, index) => {
      const context = {plantId: item.plant.id, location: DEPOT_LOCATION};
      this.entries.recordCondition(context, CONDITIONS.poor);
      if (index % 3 !== 2) {
        this.receiveItem(item, CONDITIONS.poor);
      }
    });
  }
}
