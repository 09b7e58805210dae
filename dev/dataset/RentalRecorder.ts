import {addCalendarDays, type CalendarDate} from '@frondlet/core/dates';
import type {Rental, Signature} from '@frondlet/core/documents';
import {
  computeAmountDue,
  createSignatureSnapshot,
} from '@frondlet/core/rentals';
import {createSignaturePath} from '../illustrations';
import type {BatchBuilder} from './BatchBuilder';
import {CONDITIONS, type Condition, type EntryRecorder} from './EntryRecorder';
import {recordStatusChange, createMetadata, type StockItem} from './masterData';
import type {Site} from './sites';

const PLACEMENTS = [
  'Reception',
  'Entrance',
  'Boardroom',
  'First-floor landing',
  'Waiting area',
  'Kitchen',
  undefined,
];

interface RentalLine {
  item: StockItem;
  rental: Rental;
  /** The ratings under the latest signature. */
  condition: Condition;
}

/** Rentals that are handed over, visited and collected together. */
export interface Delivery {
  site: Site;
  lines: RentalLine[];
}

export class RentalRecorder {
  rentalCount = 0;

  constructor(
    private readonly builder: BatchBuilder,
    private readonly entries: EntryRecorder,
  ) {}

  recordUnsigned(
    site: Site,
    item: StockItem,
    state: 'draft' | 'cancelled',
  ): void {
    const startDate = addCalendarDays(this.builder.options.today, 2);
    const rental = this.createDraft(site, item, addCalendarDays(startDate, 90));
    this.builder.addWrite({
      collection: 'rentals',
      document: {...rental, state, startDate},
    });
  }

  recordHandover(
    site: Site,
    items: readonly StockItem[],
    plannedReturnDate: CalendarDate,
  ): Delivery {
    const {builder} = this;
    builder.selectAuthor();
    const lines = items.map(item => ({
      item,
      rental: this.createDraft(site, item, plannedReturnDate),
      condition: CONDITIONS[builder.random.nextBoolean(0.9) ? 'good' : 'fair'],
    }));
    const conditionIds = this.recordConditions({site, lines});
    const signature = this.createSignature(site);
    const outSignatureGroupId = builder.random.nextId();
    lines.forEach((line, lineIndex) => {
      this.updateRental(line, {
        state: 'active',
        outPhotoIds: this.takePhotos(site, line),
        outConditionId: conditionIds[lineIndex],
        outSignature: this.attachSnapshot(signature, site, line),
        outSignatureGroupId,
      });
      recordStatusChange(builder, line.item, {
        status: 'rented',
        currentRentalId: line.rental.id,
        rentalCount: line.item.plant.rentalCount + 1,
      });
    });
    return {site, lines};
  }

  recordReturn({site, lines}: Delivery): void {
    const {builder} = this;
    builder.selectAuthor();
    const conditionIds = this.recordConditions({site, lines});
    const signature = this.createSignature(site);
    const returnSignatureGroupId = builder.random.nextId();
    lines.forEach((line, lineIndex) => {
      const {dailyRate, startDate} = line.rental;
      this.updateRental(line, {
        returnDate: builder.date,
        amountDue: computeAmountDue(dailyRate!, startDate!, builder.date),
        returnLocation: site.location,
      });
      this.updateRental(line, {
        state: 'returned',
        returnedAt: builder.time,
        returnUserId: builder.userId,
        returnPhotoIds: this.takePhotos(site, line),
        returnConditionId: conditionIds[lineIndex],
        returnSignature: this.attachSnapshot(signature, site, line),
        returnSignatureGroupId,
      });
      recordStatusChange(builder, line.item, {
        status: 'available',
        currentRentalId: undefined,
      });
    });
  }

  private createDraft(
    site: Site,
    {plant, species}: StockItem,
    plannedReturnDate: CalendarDate,
  ): Rental {
    const {builder} = this;
    this.rentalCount += 1;
    return {
      ...createMetadata(builder),
      plantId: plant.id,
      customerId: site.customer.id,
      lenderUserId: builder.userId,
      state: 'draft',
      startDate: builder.date,
      plannedReturnDate,
      dailyRate: species.defaultDailyRate,
      placement: builder.random.pickItem(PLACEMENTS),
      deliveryLocation: site.location,
      outPhotoIds: [],
      returnPhotoIds: [],
    };
  }

  private updateRental(line: RentalLine, changes: Partial<Rental>): void {
    line.rental = {...line.rental, ...changes, updatedAt: this.builder.time};
    this.builder.addWrite({collection: 'rentals', document: line.rental});
  }

  private recordConditions({site: {location}, lines}: Delivery): string[] {
    return lines.map(({rental, condition}) => {
      const context = {plantId: rental.plantId, rentalId: rental.id, location};
      return this.entries.recordCondition(context, condition).id;
    });
  }

  private takePhotos({interiorSeed}: Site, {item}: RentalLine): string[] {
    return [this.builder.addPhoto({...item.illustration, interiorSeed})];
  }

  private createSignature({signerName}: Site): Signature {
    const {builder} = this;
    const svgPath = createSignaturePath(
      signerName,
      builder.random.nextUint32(),
    );
    const imageId = builder.addSignatureImage(svgPath);
    return {signerName, svgPath, imageId, signedAt: builder.time};
  }

  private attachSnapshot(
    signature: Signature,
    site: Site,
    {item, rental, condition}: RentalLine,
  ): Signature {
    const snapshot = createSignatureSnapshot(
      rental.returnDate ? 'return' : 'out',
      {
        organisation: this.builder.options.organisation,
        rental,
        customer: site.customer,
        plant: item.plant,
        species: item.species,
        condition,
      },
    );
    return {...signature, snapshot};
  }
}
