import type {
  CareEntry,
  CareEntryFields,
  CareType,
  ConditionEntry,
  ConditionEntryFields,
} from '@frondlet/core/documents';
import type {BatchBuilder} from './BatchBuilder';

export type Condition = Pick<
  ConditionEntryFields,
  'plantRating' | 'potRating' | 'note'
>;

export const CONDITIONS = {
  good: {plantRating: 'good', potRating: 'intact'},
  fair: {
    plantRating: 'fair',
    potRating: 'intact',
    note: 'A few yellow leaves at the base.',
  },
  chipped: {
    plantRating: 'good',
    potRating: 'damaged',
    note: 'Small chip on the rim.',
  },
  poor: {
    plantRating: 'poor',
    potRating: 'intact',
    note: 'Spider mite on most leaves, and heavy leaf drop.',
  },
  dead: {
    plantRating: 'dead',
    potRating: 'intact',
    note: 'Root rot. The pot was standing in water.',
  },
} satisfies Record<string, Condition>;

const NOTES_BY_CARE_TYPE: Record<CareType, string[]> = {
  watering: ['Soil was very dry.', 'Still damp, so half the usual amount.'],
  fertilizing: ['Liquid feed at half strength.', 'Slow-release granules.'],
  trimming: ['Removed brown tips.', 'Cut back growth over the walkway.'],
  repotting: ['Fresh compost and a new liner.'],
  pestTreatment: ['Soap spray against mealybug.', 'Set traps for gnats.'],
  other: ['Dusted the leaves.', 'Moved away from the radiator.'],
};

type EntryContext = Pick<
  CareEntryFields,
  'plantId' | 'rentalId' | 'visitId' | 'location'
>;

export class EntryRecorder {
  entryCount = 0;

  constructor(private readonly builder: BatchBuilder) {}

  recordCare(
    context: EntryContext,
    type: CareType,
    fields?: Pick<CareEntryFields, 'inCare' | 'note'>,
  ): void {
    const {random} = this.builder;
    const note =
      type === 'other' || random.nextBoolean(0.25)
        ? random.pickItem(NOTES_BY_CARE_TYPE[type])
        : undefined;
    const document = this.createEntry(context, {
      type,
      note,
      inCare: false,
      ...fields,
    });
    this.builder.addWrite({collection: 'careEntries', document});
  }

  recordCondition(context: EntryContext, condition: Condition): ConditionEntry {
    const document = this.createEntry(context, condition);
    this.builder.addWrite({collection: 'conditionEntries', document});
    return document;
  }

  private createEntry<Fields>(
    context: EntryContext,
    fields: Fields,
  ): Omit<CareEntry, 'type' | 'inCare'> & Fields {
    const {builder} = this;
    const capturedAt = builder.advanceClock();
    this.entryCount += 1;
    return {
      id: builder.random.nextId(),
      orgId: builder.options.organisation.id,
      userId: builder.userId,
      photoIds: [],
      capturedAt,
      updatedAt: capturedAt,
      ...context,
      ...fields,
    };
  }
}
