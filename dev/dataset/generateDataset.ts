import {
  addCalendarDays,
  convertToLocalDate,
  countDaysBetween,
  type CalendarDate,
} from '@frondlet/core/dates';
import {CARE_TYPES} from '@frondlet/core/documents';
import {isWeekend} from 'date-fns/isWeekend';
import {BatchBuilder} from './BatchBuilder';
import {
  HISTORY_DAY_COUNT,
  type DatasetBatch,
  type DatasetOptions,
} from './dataset.types';
import {Depot} from './Depot';
import {CONDITIONS, EntryRecorder, type Condition} from './EntryRecorder';
import {createSites, createStock} from './masterData';
import {RentalRecorder, type Delivery} from './RentalRecorder';
import type {Site} from './sites';

/** The mean fraction of the stock that is rented. */
const UTILISATION = 0.6;
/** The final part of the history, in which extra visits leave most plants within their care interval. */
const RECENT_FRACTION = 12 / HISTORY_DAY_COUNT;
/** Reserved for the last day, so that every seed has recent handovers. */
const LAST_DAY_RENTAL_COUNT = 4;
const MAX_OVERDUE_DAY_COUNT = 12;
const SITE_CARE_TYPES = CARE_TYPES.filter(type => type !== 'repotting');

interface Schedule {
  plannedReturnDate: CalendarDate;
  collectionDate: CalendarDate;
}

/** Decides what happens on each day. Its memory is proportional to the stock, not to the history. */
class Simulation {
  private readonly entries: EntryRecorder;
  private readonly rentals: RentalRecorder;
  private readonly depot: Depot;
  private readonly sites: Site[];
  /** The open deliveries, the least recently visited first. */
  private readonly schedulesByDelivery = new Map<Delivery, Schedule>();
  private returnCount = 0;
  private currentDeliveryCount = 0;

  constructor(private readonly builder: BatchBuilder) {
    this.entries = new EntryRecorder(builder);
    this.rentals = new RentalRecorder(builder, this.entries);
    this.depot = new Depot(builder, this.entries, createStock(builder));
    this.sites = createSites(builder);
  }

  /** `progress` is the elapsed fraction of the history: 1 on its last day. */
  simulateDay(progress: number): void {
    const {plantCount, rentalCount, entryCount} = this.builder.size;
    const recentProgress = Math.max(0, 1 - (1 - progress) / RECENT_FRACTION);
    const unsignedCount = 2 * Math.ceil(plantCount / 500);
    const recentEntryCount = plantCount / 2;

    this.depot.releaseRecoveredItems();
    this.collectDueDeliveries();
    const signedCount =
      rentalCount - unsignedCount - (progress < 1 ? LAST_DAY_RENTAL_COUNT : 0);
    this.deliverUntil(Math.round(signedCount * progress), signedCount);
    if (progress === 1) {
      this.createUnsignedRentals(unsignedCount);
      this.depot.inspectStock(3 + Math.ceil(plantCount / 100));
    }
    this.visitUntil(
      (entryCount - recentEntryCount) * progress +
        recentEntryCount * recentProgress,
    );
  }

  private collectDueDeliveries(): void {
    for (const [delivery, {collectionDate}] of this.schedulesByDelivery) {
      if (collectionDate <= this.builder.date) {
        this.schedulesByDelivery.delete(delivery);
        for (const line of delivery.lines) {
          line.condition = this.selectReturnCondition();
        }
        this.rentals.recordReturn(delivery);
        for (const {item, condition} of delivery.lines) {
          this.depot.receiveItem(item, condition);
        }
      }
    }
  }

  // Counters instead of probabilities give every seed its rare cases.
  private selectReturnCondition(): Condition {
    const returnIndex = ++this.returnCount;
    if (returnIndex % 70 === 25) {
      return CONDITIONS.dead;
    }
    if (returnIndex % 23 === 0) {
      return CONDITIONS.poor;
    }
    if (returnIndex % 17 === 0) {
      return CONDITIONS.chipped;
    }
    return returnIndex % 6 === 0 ? CONDITIONS.fair : CONDITIONS.good;
  }

  private deliverUntil(minRentalCount: number, maxRentalCount: number): void {
    const {random, size} = this.builder;
    while (this.rentals.rentalCount < minRentalCount) {
      const items = this.depot.takeItems(
        Math.min(
          random.nextInteger(1, size.maxPlantsPerSignature),
          maxRentalCount - this.rentals.rentalCount,
        ),
      );
      if (items.length === 0) {
        return;
      }
      const schedule = this.createSchedule();
      const delivery = this.rentals.recordHandover(
        random.pickItem(this.sites),
        items,
        schedule.plannedReturnDate,
      );
      this.schedulesByDelivery.set(delivery, schedule);
    }
  }

  /** Of every 10 deliveries that are open today, one is overdue and one is due within a week. */
  private createSchedule(): Schedule {
    const {
      random,
      size,
      date,
      options: {today},
    } = this.builder;
    const meanDayCount =
      (UTILISATION * size.plantCount * HISTORY_DAY_COUNT) / size.rentalCount;
    const weekCount = Math.round(
      (meanDayCount / 7) * random.nextFloat(0.2, 1.8),
    );
    const endDate = addCalendarDays(date, weekCount * 7);
    const schedule = {plannedReturnDate: endDate, collectionDate: endDate};
    if (
      endDate >= today &&
      countDaysBetween(date, today) > MAX_OVERDUE_DAY_COUNT
    ) {
      const caseIndex = this.currentDeliveryCount++ % 10;
      if (caseIndex === 0) {
        schedule.plannedReturnDate = addCalendarDays(
          today,
          -random.nextInteger(1, MAX_OVERDUE_DAY_COUNT),
        );
      } else if (caseIndex === 1) {
        schedule.plannedReturnDate = addCalendarDays(
          today,
          random.nextInteger(0, 6),
        );
      }
    }
    return schedule;
  }

  private createUnsignedRentals(count: number): void {
    this.depot.takeItems(count).forEach((item, index) => {
      const site = this.builder.random.pickItem(this.sites);
      this.rentals.recordUnsigned(
        site,
        item,
        index % 2 === 0 ? 'draft' : 'cancelled',
      );
    });
  }

  private visitUntil(minEntryCount: number): void {
    for (const [delivery, schedule] of [...this.schedulesByDelivery]) {
      if (this.entries.entryCount >= minEntryCount) {
        return;
      }
      this.recordVisit(delivery);
      this.schedulesByDelivery.delete(delivery);
      this.schedulesByDelivery.set(delivery, schedule);
    }
  }

  private recordVisit({site: {location}, lines}: Delivery): void {
    const {random, size} = this.builder;
    this.builder.selectAuthor();
    const visitId = random.nextId();
    const typeIndex = random.nextBoolean(0.6)
      ? 0
      : random.nextInteger(1, SITE_CARE_TYPES.length - 1);
    const careTypes = SITE_CARE_TYPES.slice(
      typeIndex,
      typeIndex + random.nextInteger(1, size.maxCareTypesPerVisit),
    );
    for (const {rental} of lines) {
      const context = {
        plantId: rental.plantId,
        rentalId: rental.id,
        visitId,
        location,
      };
      for (const careType of careTypes) {
        this.entries.recordCare(context, careType);
      }
      if (random.nextBoolean(0.05)) {
        const conditionName = random.nextBoolean(0.7) ? 'fair' : 'poor';
        this.entries.recordCondition(context, CONDITIONS[conditionName]);
      }
    }
  }
}

/** Yields the master data, then one batch per working day. Equal options yield equal batches. */
export function* generateDataset(
  options: DatasetOptions,
): Generator<DatasetBatch> {
  const [firstDate, ...workdays] = Array.from(
    {length: HISTORY_DAY_COUNT},
    (_, dayIndex) =>
      addCalendarDays(options.today, dayIndex - HISTORY_DAY_COUNT),
  ).filter(date => !isWeekend(convertToLocalDate(date)));
  const builder = new BatchBuilder(options);
  builder.startDay(firstDate!);
  const simulation = new Simulation(builder);
  yield builder.finishDay();
  for (const [dayIndex, date] of workdays.entries()) {
    builder.startDay(date);
    simulation.simulateDay((dayIndex + 1) / workdays.length);
    yield builder.finishDay();
  }
}
