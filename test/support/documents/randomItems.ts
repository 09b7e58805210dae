import {RENTAL_STATES, type PushCollection} from '@frondlet/core/documents';
import type {PushItem} from '@frondlet/core/sync';
import {SeededRandom} from '../../../dev/SeededRandom';
import {
  buildCareEntry,
  buildCustomer,
  buildHandover,
  buildPlant,
  buildReturn,
  buildSpecies,
} from './documentBuilders';
import {createDeleteItem, createUpsertItem} from './pushItems';

const BATCH_SIZE = 30;

/**
 * Returns a generator of batches over a few documents, so that they collide: repeated item
 * ids, crossed and cyclic references, every rental state, duplicate codes and deletions.
 */
export function createRandomItemGenerator(seed: number): () => PushItem[] {
  const random = new SeededRandom(seed);
  const templates: [PushCollection, {id: string}][] = [];
  const pickTime = () => `2026-03-1${random.nextInteger(0, 9)}T10:00:00.000Z`;
  const pickId = (collection: PushCollection) =>
    random.pickItem(templates.filter(([name]) => name === collection))[1].id;

  for (let index = 0; index < 2; index += 1) {
    templates.push(['species', buildSpecies()], ['customers', buildCustomer()]);
    templates.push(['plants', buildPlant({speciesId: pickId('species')})]);
  }
  const sentItems = templates.map(template => createUpsertItem(...template));
  const initialItems = sentItems.filter(() => random.nextBoolean(0.9));
  for (let index = 0; index < 4; index += 1) {
    const plantId = pickId('plants');
    const handover = buildHandover({
      plantId,
      customerId: pickId('customers'),
      signedAt: pickTime(),
    });
    const {rental, condition} = buildReturn(handover.rental, {
      returnedAt: pickTime(),
    });
    templates.push(
      ['rentals', handover.rental],
      ['rentals', rental],
      ['conditionEntries', handover.condition],
      ['conditionEntries', condition],
      [
        'careEntries',
        buildCareEntry({
          plantId,
          inCare: random.nextBoolean(),
          capturedAt: pickTime(),
        }),
      ],
    );
  }

  function generateItem(): PushItem {
    const [collection, template] = random.pickItem(templates);
    const mutations = Object.entries({
      updatedAt: pickTime(),
      state: random.pickItem(RENTAL_STATES),
      status: 'retired',
      code: `${seed}-${random.pickItem(['a', 'A', 'a~2'])}`,
      speciesId: pickId('species'),
      plantId: pickId('plants'),
      rentalId: random.pickItem([null, pickId('rentals')]),
      replacesRentalId: pickId('rentals'),
      outConditionId: pickId('conditionEntries'),
    }).filter(([field]) => random.nextBoolean(field === 'code' ? 0.7 : 0.12));
    const item = random.nextBoolean(0.12)
      ? createDeleteItem(collection, template.id)
      : createUpsertItem(collection, {
          ...template,
          ...Object.fromEntries(mutations),
        });
    sentItems.push(item);
    return random.nextBoolean(0.05)
      ? {...item, id: random.pickItem(sentItems).id}
      : item;
  }

  return () => [
    ...Array.from({length: BATCH_SIZE}, generateItem),
    ...initialItems.splice(0),
  ];
}
