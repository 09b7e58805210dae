import type {Plant} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {
  createCallUrl,
  createMailUrl,
} from '../../src/features/customers/utils/customer.utils';
import {PlantIndex} from '../../src/features/plants/utils/PlantIndex';
import {
  PLANT_SORT_KEYS,
  queryPlants,
} from '../../src/features/plants/utils/plantQuery.utils';
import {
  buildCustomer,
  buildHandover,
  buildPlant,
  buildSpecies,
} from '../support/documents';

function indexById<Document extends {id: string}>(documents: Document[]) {
  return new Map(documents.map(document => [document.id, document]));
}

const customer = buildCustomer({name: 'Café Süd'});
const species = indexById(
  ['Ficus', 'ficus', 'Éfeu'].map(commonName =>
    buildSpecies({id: commonName, commonName}),
  ),
);
const references = {
  species,
  customers: indexById([customer]),
  openRentals: new Map(),
};

test('an incrementally updated index has the order of a full sort', () => {
  const changeArbitrary = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    code: fc.constantFrom('P-2', 'p-02', 'P-10', 'P-2 b', 'Ä1', 'a1', '7'),
    speciesId: fc.constantFrom(...species.keys()),
    rentalCount: fc.nat(11),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(changeArbitrary)),
      fc.constantFrom(...PLANT_SORT_KEYS),
      (batches, sort) => {
        const index = new PlantIndex();
        const plants = new Map<string, Plant>();
        const getKey = (plant: Plant) =>
          ({
            code: '',
            speciesName: createSortKey(plant.speciesId),
            rentalCount: plant.rentalCount,
          })[sort];
        for (const changes of batches) {
          for (const {deleted, ...fields} of changes) {
            plants.set(fields.id, buildPlant(fields));
            if (deleted) {
              plants.delete(fields.id);
            }
          }
          const expectedPlants = [...plants.values()].sort(
            (left, right) =>
              compareKeys(getKey(left), getKey(right)) ||
              compareKeys(
                createSortKey(left.code),
                createSortKey(right.code),
              ) ||
              compareKeys(left.id, right.id),
          );
          expect(
            queryPlants(
              index,
              {...references, plants: new Map(plants)},
              {sort},
            ),
          ).toEqual(expectedPlants);
        }
      },
    ),
    {seed: 1, numRuns: 60},
  );
});

test('a plant is found by its customer once its rental arrives', () => {
  const {rental} = buildHandover({plantId: 'a', customerId: customer.id});
  const plant = buildPlant({
    id: 'a',
    speciesId: 'Ficus',
    currentRentalId: rental.id,
  });
  const index = new PlantIndex();
  const collections = {...references, plants: indexById([plant])};
  const query = {search: 'sud FIC'};
  expect(queryPlants(index, collections, query)).toEqual([]);
  expect(
    queryPlants(
      index,
      {...collections, openRentals: indexById([rental])},
      query,
    ),
  ).toEqual([plant]);
});

test.each([
  ['Ben, room 12, +44 (0)117 496-0189', 'tel:+441174960189'],
  ['030/1234567 / 0171 7654321', 'tel:0301234567'],
  ['Reception, 08:00-17:00', undefined],
])('createCallUrl(%j) returns %j', (contact, expectedUrl) => {
  expect(createCallUrl(contact)).toBe(expectedUrl);
});

test('createMailUrl escapes URL delimiters', () => {
  expect(createMailUrl('r&d?@example.test')).toBe(
    'mailto:r%26d%3F@example.test',
  );
});
