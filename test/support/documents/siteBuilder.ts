import type {Customer, Rental} from '@frondlet/core/documents';
import {
  buildCustomer,
  buildHandover,
  buildPlant,
  buildSpecies,
} from './documentBuilders';
import {createRentalItems, createUpsertItem} from './pushItems';

interface SiteOptions {
  plantCount: number;
  codePrefix?: string;
  customer?: Partial<Customer>;
  getRentalFields?: (plantIndex: number) => Partial<Rental>;
}

/** A customer with `plantCount` plants on active rentals, and the items that create them. */
export function buildSite({
  plantCount,
  codePrefix = 'P-',
  customer: customerFields,
  getRentalFields,
}: SiteOptions) {
  const species = buildSpecies({careNotes: 'Let the top soil dry out first.'});
  const customer = buildCustomer(customerFields);
  const plants = Array.from({length: plantCount}, (_value, index) =>
    buildPlant({speciesId: species.id, code: `${codePrefix}${index + 1}`}),
  );
  const handovers = plants.map((plant, index) =>
    buildHandover({
      plantId: plant.id,
      customerId: customer.id,
      ...getRentalFields?.(index),
    }),
  );
  const items = [
    createUpsertItem('species', species),
    createUpsertItem('customers', customer),
    ...plants.map(plant => createUpsertItem('plants', plant)),
    ...handovers.flatMap(createRentalItems),
  ];
  return {species, customer, plants, handovers, items};
}
