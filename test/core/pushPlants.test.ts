import {describe, test} from 'node:test';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildHandover,
  buildPlant,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {
  ADMIN,
  createPushTestContext,
  CURRENT_TIME,
  getAprilTime,
  STAFF,
} from './pushTestContext';

describe('plant codes', () => {
  test('a duplicate gets the next free suffix within 20 characters, until it is renamed', () => {
    const {pushBatch, species, getPlant} = createPushTestContext();
    const code = `${'A'.repeat(17)}🌿B`;
    const plants = [code, code.toLowerCase(), ` ${code}`].map(text =>
      buildPlant({speciesId: species.id, code: text}),
    );
    expect(
      pushBatch(plants.map(plant => createUpsertItem('plants', plant))),
    ).toEqual(['ok', 'duplicate_plant_code', 'duplicate_plant_code']);
    expect(plants.map(plant => getPlant(plant.id).code)).toEqual([
      code,
      `${'a'.repeat(17)}~2`,
      `${'A'.repeat(17)}~3`,
    ]);

    const duplicate = {...plants[2]!, notes: 'edited offline'};
    pushBatch([createUpsertItem('plants', duplicate)]);
    expect(getPlant(duplicate.id)).toMatchObject({
      code: `${'A'.repeat(17)}~3`,
      requestedCode: code,
      notes: duplicate.notes,
    });
    pushBatch([createUpsertItem('plants', {...duplicate, code: '007'})]);
    expect(getPlant(duplicate.id)).toMatchObject({
      code: '007',
      requestedCode: undefined,
    });
  });

  test('a rename to a taken code keeps the code and stores the other fields', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const other = buildPlant({speciesId: plant.speciesId});
    expect(
      pushBatch([
        createUpsertItem('plants', other),
        createUpsertItem('plants', {...plant, code: other.code, notes: 'kept'}),
      ]),
    ).toEqual(['ok', 'duplicate_plant_code']);
    expect(getPlant()).toMatchObject({code: plant.code, notes: 'kept'});
  });
});

describe('plant status', () => {
  test('retire needs an admin, bypasses last write wins and writes only the status', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const retired = {...plant, status: 'retired'};
    pushBatch([
      createUpsertItem('plants', {
        ...plant,
        notes: 'newer',
        updatedAt: getAprilTime(1),
      }),
    ]);
    expect(pushBatch([createUpsertItem('plants', retired)])).toEqual([
      'forbidden',
    ]);
    expect(pushBatch([createUpsertItem('plants', retired)], ADMIN)).toEqual([
      'ok',
    ]);
    expect(getPlant()).toMatchObject({status: 'retired', notes: 'newer'});

    for (const status of ['retired', 'available']) {
      pushBatch([
        createUpsertItem('plants', {...getPlant(), status, notes: status}),
      ]);
      expect(getPlant()).toMatchObject({status: 'retired', notes: status});
    }
  });

  test('an edited copy of a retired plant does not retire it again after it was put in care', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    pushBatch(
      [createUpsertItem('plants', {...plant, status: 'retired'})],
      ADMIN,
    );
    const retiredCopy = getPlant();
    const entry = buildCareEntry({
      plantId: plant.id,
      inCare: true,
      capturedAt: getAprilTime(1),
    });
    pushBatch([createUpsertItem('careEntries', entry)]);
    for (const actor of [STAFF, ADMIN]) {
      const notes = actor.role;
      pushBatch([createUpsertItem('plants', {...retiredCopy, notes})], actor);
      expect(getPlant()).toMatchObject({status: 'inCare', notes});
    }
    pushBatch(
      [createUpsertItem('plants', {...getPlant(), status: 'retired'})],
      ADMIN,
    );
    expect(getPlant().status).toBe('retired');
  });

  test('a rented plant can be neither retired nor put in care', () => {
    const {pushBatch, plant, parties, getPlant} = createPushTestContext();
    pushBatch(createRentalItems(buildHandover(parties)));
    const entry = buildCareEntry({
      plantId: plant.id,
      inCare: true,
      capturedAt: getAprilTime(1),
    });
    expect(
      pushBatch(
        [
          createUpsertItem('plants', {...plant, status: 'retired'}),
          createUpsertItem('careEntries', entry),
        ],
        ADMIN,
      ),
    ).toEqual(['invalid_transition', 'ok']);
    expect(getPlant().status).toBe('rented');
  });

  test('the in-care flag follows capture time, not arrival order', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const steps = [
      [true, getAprilTime(2), 'inCare'],
      [false, getAprilTime(1), 'inCare'],
      [true, getAprilTime(4), 'inCare'],
      [false, getAprilTime(3), 'inCare'],
      [false, getAprilTime(6), 'available'],
      [true, getAprilTime(5), 'available'],
      [true, '2027-06-01T00:00:00.000Z', 'inCare'],
      [false, CURRENT_TIME, 'available'],
    ] as const;
    for (const [inCare, capturedAt, expectedStatus] of steps) {
      pushBatch([
        createUpsertItem(
          'careEntries',
          buildCareEntry({plantId: plant.id, inCare, capturedAt}),
        ),
      ]);
      expect(getPlant()).toMatchObject({
        status: expectedStatus,
        updatedAt: plant.updatedAt,
      });
    }
  });
});
