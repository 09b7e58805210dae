import {addCalendarDays} from '@frondlet/core/dates';
import type {Plant, Species} from '@frondlet/core/documents';
import {changePlantStatus} from '@frondlet/core/plants';
import {POT_STYLES, type PlantIllustration} from '../illustrations';
import type {BatchBuilder} from './BatchBuilder';
import {createSite, type Site} from './sites';
import {SPECIES_CATALOGUE} from './speciesCatalogue';

const PLANT_NOTES = [
  'Heavy. Bring the sack truck.',
  'Has a self-watering insert; fill it through the gauge.',
  'Fuller on one side. Turn that side towards the room.',
  'Does not fit in a standard lift when boxed.',
];

/** A plant's latest document, with the data that its later records repeat. */
export interface StockItem {
  plant: Plant;
  species: Species;
  illustration: PlantIllustration;
}

export function createMetadata({
  random,
  options,
  time,
}: BatchBuilder): Pick<Plant, 'id' | 'orgId' | 'createdAt' | 'updatedAt'> {
  const orgId = options.organisation.id;
  return {id: random.nextId(), orgId, createdAt: time, updatedAt: time};
}

export function createSites(builder: BatchBuilder): Site[] {
  return Array.from({length: builder.size.customerCount}, (_, siteIndex) => {
    const site = createSite(siteIndex, builder.random);
    const document = {...createMetadata(builder), ...site.customer};
    builder.addWrite({collection: 'customers', document});
    return site;
  });
}

export function createStock(builder: BatchBuilder): StockItem[] {
  const {random, userId: createdBy} = builder;
  const catalogue = SPECIES_CATALOGUE.map(({growthHabit, ...fields}) => {
    const species = {...createMetadata(builder), ...fields, createdBy};
    builder.addWrite({collection: 'species', document: species});
    return {species, growthHabit};
  });
  return Array.from({length: builder.size.plantCount}, (_, plantIndex) => {
    // A stride that is coprime with the length reaches every species.
    const {species, growthHabit} =
      catalogue[(plantIndex * 3) % catalogue.length]!;
    const potStyle = random.pickItem(POT_STYLES);
    const illustration = {seed: random.nextUint32(), growthHabit, potStyle};
    const plant: Plant = {
      ...createMetadata(builder),
      code: `P-${String(plantIndex + 1).padStart(3, '0')}`,
      speciesId: species.id,
      potDescription: `${potStyle.description}, ${random.pickItem([24, 30, 35, 40])} cm`,
      purchaseDate: addCalendarDays(builder.date, -random.nextInteger(5, 600)),
      notes: random.nextBoolean(0.2) ? random.pickItem(PLANT_NOTES) : undefined,
      photoIds: [builder.addPhoto(illustration)],
      status: 'available',
      rentalCount: 0,
      createdBy,
    };
    builder.addWrite({collection: 'plants', document: plant});
    return {plant, species, illustration};
  });
}

export function recordStatusChange(
  builder: BatchBuilder,
  item: StockItem,
  changes: Pick<Plant, 'status'> & Partial<Plant>,
): void {
  item.plant = changePlantStatus(
    {...item.plant, ...changes},
    changes.status,
    builder.time,
    builder.time,
  );
  builder.addWrite({collection: 'plants', document: item.plant});
}
