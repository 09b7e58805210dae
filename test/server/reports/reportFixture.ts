import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {CARE_TYPES, PLANT_RATINGS, POT_RATINGS} from '@frondlet/core/documents';
import type {PushItem} from '@frondlet/core/sync';
import {expect} from 'expect';
import {SeededRandom} from '../../../dev/SeededRandom';
import {
  buildCareEntry,
  buildConditionEntry,
  buildCustomer,
  buildDraftRental,
  buildHandover,
  buildPlant,
  buildReturn,
  buildSpecies,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pushItems,
} from '../../support/documents';
import {createTestOrganisation, type TestServer} from '../../support/server';

// The names include equal sort keys, digit runs, accents, LIKE wildcards and a surrogate pair.
const SPECIES_NAMES = [
  'Ficus',
  'Ficus',
  'Äloe',
  'Palm 10',
  'palm 9',
  '🌿 Fern',
];
const CUSTOMER_NAMES = [
  'Hotel Süd',
  'hotel sud',
  '100% Café',
  'a_b\\c',
  'ｚ Bank',
];
const PLANT_CODES = [
  'P-2',
  'p-02',
  'P-10',
  'Ö-1',
  '007',
  '7',
  'x_1',
  '🌵',
  'ｚ',
];
const NOTES = [
  undefined,
  'Dry soil',
  '50% dose',
  `${'Long note. '.repeat(400)}Mealybug`,
];

export type ReportFixture = Awaited<ReturnType<typeof createReportFixture>>;

function indexById<Document extends {id: string; deleted?: boolean}>(
  documents: Document[],
) {
  return new Map(
    documents
      .filter(document => !document.deleted)
      .map(document => [document.id, document]),
  );
}

/** Pushes documents with many equal and absent values, and returns them as a device would hold them. */
export async function createReportFixture(
  server: TestServer,
  timeZone: string,
) {
  const {admin, staff, orgId} = await createTestOrganisation(server, {
    timeZone,
  });
  const random = new SeededRandom(6);
  const today = getDateInTimeZone(Date.now(), timeZone);
  const getPastDate = (dayCount: number) => addCalendarDays(today, -dayCount);

  async function pushAcceptedItems(
    items: PushItem[],
    user = random.pickItem([admin, staff]),
  ) {
    expect(listOutcomes(await pushItems(user.client, items))).toEqual(
      items.map(() => 'ok'),
    );
  }

  const species = SPECIES_NAMES.map(commonName =>
    buildSpecies({
      id: random.nextId(),
      commonName,
      botanicalName: random.pickItem([undefined, 'Benjamina', 'vera']),
      defaultDailyRate: random.pickItem([undefined, '9.00', '10.00']),
      careIntervalDays: random.pickItem([undefined, 7, 14]),
    }),
  );
  const customers = CUSTOMER_NAMES.map(name =>
    buildCustomer({
      id: random.nextId(),
      name,
      contact: random.pickItem([undefined, 'Robin', 'alex']),
      billingAddress: random.pickItem(NOTES),
    }),
  );
  const plants = [...PLANT_CODES, ...PLANT_CODES.map(code => `Q${code}`)].map(
    code =>
      buildPlant({
        id: random.nextId(),
        code,
        speciesId: random.pickItem(species).id,
        purchaseDate: random.pickItem([undefined, '2025-01-01', '2025-06-01']),
        potDescription: random.pickItem([undefined, 'Clay', 'basket']),
      }),
  );
  const deletedPlant = buildPlant({speciesId: species[0]!.id});
  await pushAcceptedItems([
    ...species.map(document => createUpsertItem('species', document)),
    ...customers.map(document => createUpsertItem('customers', document)),
    ...[...plants, deletedPlant].map(document =>
      createUpsertItem('plants', document),
    ),
  ]);

  const deleteItems = [createDeleteItem('plants', deletedPlant.id)];
  for (const [plantIndex, {id: plantId}] of plants.slice(1).entries()) {
    const rentalIds: (string | undefined)[] = [undefined];
    for (const age of [40, 20, 5].filter(() => random.nextBoolean(0.7))) {
      const handover = buildHandover({
        id: random.nextId(),
        plantId,
        customerId: random.pickItem(customers).id,
        startDate: getPastDate(age),
        signedAt: `${getPastDate(age)}T10:00:00.000Z`,
        plannedReturnDate: getPastDate(age - [4, 5, 30][plantIndex % 3]!),
        dailyRate: random.pickItem(['0.00', '2.50', '10.00']),
      });
      const returnedAt = `${getPastDate(age - random.pickItem([4, 9]))}T10:00:00.000Z`;
      await pushAcceptedItems([
        ...createRentalItems(handover),
        ...(age > 5
          ? createRentalItems(buildReturn(handover.rental, {returnedAt}))
          : []),
      ]);
      rentalIds.push(handover.rental.id);
    }
    const buildEntryFields = () => ({
      id: random.nextId(),
      plantId,
      rentalId: random.pickItem(rentalIds),
      note: random.pickItem(NOTES),
      capturedAt: `${getPastDate(random.pickItem([2, 5, 6]))}T${random.pickItem(['10', '23'])}:30:00.000Z`,
    });
    const entryItems = [1, 2, 3].flatMap(() => [
      createUpsertItem(
        'careEntries',
        buildCareEntry({
          ...buildEntryFields(),
          type: random.pickItem(CARE_TYPES),
        }),
      ),
      createUpsertItem(
        'conditionEntries',
        buildConditionEntry({
          ...buildEntryFields(),
          plantRating: random.pickItem(PLANT_RATINGS),
          potRating: random.pickItem(POT_RATINGS),
        }),
      ),
    ]);
    const draft = buildDraftRental({id: random.nextId(), plantId});
    await pushAcceptedItems([
      ...entryItems,
      ...(random.nextBoolean(0.3) ? [createUpsertItem('rentals', draft)] : []),
    ]);
    const {collection, docId} = random.pickItem(entryItems);
    deleteItems.push(createDeleteItem(collection, docId));
  }
  await pushAcceptedItems(deleteItems, admin);

  const {changes} = await pullAllPages(admin.client);
  return {
    orgId,
    timeZone,
    today,
    client: staff.client,
    accessToken: staff.accessToken,
    users: indexById(changes.users),
    species: indexById(changes.species),
    customers: indexById(changes.customers),
    plants: indexById(changes.plants),
    rentals: indexById(changes.rentals),
    openRentals: indexById(
      changes.rentals.filter(rental => rental.state !== 'returned'),
    ),
    careEntries: indexById(changes.careEntries),
    conditionEntries: indexById(changes.conditionEntries),
  };
}
