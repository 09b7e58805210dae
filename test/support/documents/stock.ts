import type {Rental, Species} from '@frondlet/core/documents';
import {
  buildCustomer,
  buildHandover,
  buildPlant,
  buildSpecies,
} from './documentBuilders';
import {createRentalItems, createUpsertItem} from './pushItems';

/** Ficus plants P-001, P-002, … and the customer Harbour Hotel, with the items that create them. */
export function buildStock(
  plantCount: number,
  speciesOverrides: Partial<Species> = {},
) {
  const species = buildSpecies(speciesOverrides);
  const customer = buildCustomer();
  const plants = Array.from({length: plantCount}, (_plant, index) =>
    buildPlant({
      speciesId: species.id,
      code: `P-${String(index + 1).padStart(3, '0')}`,
    }),
  );
  const items = [
    createUpsertItem('species', species),
    createUpsertItem('customers', customer),
    ...plants.map(plant => createUpsertItem('plants', plant)),
  ];

  function getPlantId(code: string): string {
    const plant = plants.find(candidate => candidate.code === code);
    if (!plant) {
      throw new Error(`no plant has code=${code}`);
    }
    return plant.id;
  }

  /** Appends an active rental to `items`. */
  function addRental(code: string, overrides: Partial<Rental> = {}): Rental {
    const handover = buildHandover({
      plantId: getPlantId(code),
      customerId: customer.id,
      ...overrides,
    });
    items.push(...createRentalItems(handover));
    return handover.rental;
  }

  return {species, customer, items, getPlantId, addRental};
}
