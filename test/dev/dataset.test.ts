import {describe, test} from 'node:test';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {
  PAYLOAD_SCHEMAS,
  SIGNATURE_VIEW_BOX,
  type DocumentOf,
  type Organisation,
  type PushCollection,
  type RentalSide,
} from '@frondlet/core/documents';
import {
  computeAmountDue,
  isRentalOverdue,
  listMissingDocumentation,
} from '@frondlet/core/rentals';
import {expect} from 'expect';
import {DATASET_SIZES} from '../../dev/dataset/dataset.types';
import {generateDataset} from '../../dev/dataset/generateDataset';

const ORGANISATION: Organisation = {
  id: '00000000-0000-4000-a000-000000000001',
  name: 'Plant Hire',
  timeZone: 'Europe/London',
  currency: 'GBP',
  careIntervalDays: 14,
  planActive: true,
  planCheckedAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
};

function generateBatches(seed: number, today: string) {
  return [
    ...generateDataset({
      size: 'small',
      seed,
      today,
      organisation: ORGANISATION,
      userIds: ['00000000-0000-4000-a000-000000000002'],
      sharesImages: true,
    }),
  ];
}

// A Thursday, and a Sunday on which daylight-saving time starts.
for (const [seed, today] of [
  [1, '2027-01-07'],
  [2, '2028-03-26'],
] as const) {
  describe(`the small data set with seed=${seed} and today=${today}`, () => {
    const batches = generateBatches(seed, today);
    const writes = batches.flatMap(batch => batch.writes);
    const latestWrites = [
      ...new Map(writes.map(write => [write.document.id, write])).values(),
    ];
    const listDocuments = <Name extends PushCollection>(collection: Name) =>
      latestWrites
        .filter(write => write.collection === collection)
        .map(write => write.document as DocumentOf<Name>);
    const plants = listDocuments('plants');
    const rentals = listDocuments('rentals');
    const conditionEntries = listDocuments('conditionEntries');
    const entries = [...conditionEntries, ...listDocuments('careEntries')];
    const signedRentals = rentals.filter(rental => rental.outSignature);

    test('is reproducible', () => {
      expect(generateBatches(seed, today)).toEqual(batches);
    });

    test('has the declared size', () => {
      expect(DATASET_SIZES.small).toMatchObject({
        plantCount: plants.length,
        customerCount: listDocuments('customers').length,
        rentalCount: rentals.length,
      });
      expect(entries.length / DATASET_SIZES.small.entryCount).toBeCloseTo(1, 1);
    });

    test('yields valid documents in chronological batches that end before today', () => {
      const times = batches.map(batch => batch.syncedAt);
      expect(times).toEqual([...times].sort());
      expect(times.at(-1)! < today).toBe(true);
      for (const batch of batches) {
        for (const {collection, document} of batch.writes) {
          expect(
            PAYLOAD_SCHEMAS[collection].safeParse(document).error,
          ).toBeUndefined();
          expect(document.updatedAt <= batch.syncedAt).toBe(true);
        }
      }
    });

    test('documents each signed side of a rental', () => {
      const imageIds = batches.flatMap(batch => batch.images.map(({id}) => id));
      for (const rental of signedRentals) {
        const sides: RentalSide[] =
          rental.state === 'returned' ? ['out', 'return'] : ['out'];
        for (const side of sides) {
          const {snapshot, signedAt, imageId} = rental[`${side}Signature`]!;
          const date = side === 'out' ? rental.startDate : rental.returnDate;
          expect(listMissingDocumentation(rental, side)).toEqual([]);
          expect(getDateInTimeZone(signedAt, ORGANISATION.timeZone)).toBe(date);
          expect(imageIds).toEqual(
            expect.arrayContaining([imageId, ...rental[`${side}PhotoIds`]]),
          );
          expect(
            conditionEntries.find(
              ({id}) => id === rental[`${side}ConditionId`],
            ),
          ).toMatchObject({
            rentalId: rental.id,
            plantId: rental.plantId,
            plantRating: snapshot!.plantRating,
          });
        }
      }
    });

    test('draws signatures inside the pad', () => {
      for (const rental of signedRentals) {
        const points = [
          ...rental.outSignature!.svgPath.matchAll(/(-?\d+) (-?\d+)/g),
        ];
        const outliers = points.filter(
          ([, x, y]) =>
            Math.min(Number(x), Number(y)) < 0 ||
            Number(x) > SIGNATURE_VIEW_BOX.width ||
            Number(y) > SIGNATURE_VIEW_BOX.height,
        );
        expect(outliers).toEqual([]);
      }
    });

    test('stores and signs the amountDue that the rules compute', () => {
      for (const rental of rentals.filter(({state}) => state === 'returned')) {
        const expectedAmount = computeAmountDue(
          rental.dailyRate!,
          rental.startDate!,
          rental.returnDate!,
        );
        expect(rental.amountDue).toBe(expectedAmount);
        expect(rental.returnSignature!.snapshot!.amountDue).toBe(
          expectedAmount,
        );
      }
    });

    test("derives each plant's fields from rentals that do not overlap", () => {
      for (const plant of plants) {
        const history = signedRentals.filter(
          ({plantId}) => plantId === plant.id,
        );
        const activeRental = history.find(({state}) => state === 'active');
        expect(plant.rentalCount).toBe(history.length);
        expect(plant.currentRentalId).toBe(activeRental?.id);
        expect(plant.status === 'rented').toBe(activeRental !== undefined);
        history.slice(1).forEach((rental, previousIndex) => {
          expect(
            history[previousIndex]!.returnedAt! < rental.outSignature!.signedAt,
          ).toBe(true);
        });
      }
    });

    test('contains every status and state, with rentals that are new, overdue and due within a week', () => {
      const countOverdueOn = (date: string) =>
        rentals.filter(rental => isRentalOverdue(rental, date)).length;
      expect(new Set(plants.map(({status}) => status)).size).toBe(4);
      expect(new Set(rentals.map(({state}) => state)).size).toBe(4);
      expect(
        signedRentals.at(-1)!.startDate! > addCalendarDays(today, -7),
      ).toBe(true);
      expect(countOverdueOn(today)).toBeGreaterThan(0);
      expect(countOverdueOn(addCalendarDays(today, 7))).toBeGreaterThan(
        countOverdueOn(today),
      );
    });
  });
}
