import {expect, test} from '@jest/globals';
import {searchRentals} from '../../src/features/rentals/utils/rentalFilter.utils';
import {RentalIndex} from '../../src/features/rentals/utils/RentalIndex';
import {buildDraftRental, buildMasterData} from '../support/documents';

function createMap<Document extends {id: string}>(document: Document) {
  return new Map([[document.id, document]]);
}

test('the rental index reuses a row until one of its names changes', () => {
  const {plant, customer} = buildMasterData();
  const rentals = [
    buildDraftRental({plantId: plant.id, customerId: customer.id}),
  ];
  const customers = createMap(customer);
  const index = new RentalIndex();
  const [row] = index.getRows(rentals, {customers, plants: createMap(plant)});

  let plants = createMap({...plant, rentalCount: 7});
  expect(index.getRows(rentals, {customers, plants})[0]).toBe(row);

  plants = createMap({...plant, code: 'RENAMED-1'});
  expect(
    searchRentals(index.getRows(rentals, {customers, plants}), 'renamed'),
  ).toHaveLength(1);

  const rows = index.getRows(rentals, {
    customers: createMap({...customer, name: 'Café Süd'}),
    plants,
  });
  expect(searchRentals(rows, 'sud renamed')).toHaveLength(1);
  expect(searchRentals(rows, customer.name)).toEqual([]);
});
