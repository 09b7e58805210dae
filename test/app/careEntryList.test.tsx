import {CARE_TYPES} from '@frondlet/core/documents';
import {expect, test} from '@jest/globals';
import {act, screen, within} from '@testing-library/react-native';
import {DAY_MS} from '../../src/config';
import {domain} from '../../src/i18n/locales/en/domain';
import {pressControl, renderApp} from '../support/app';
import {getUserServices} from '../support/app/createTestApp';
import {buildCareEntry, buildMasterData} from '../support/documents';
import {createCareAction, saveOrThrow} from '../support/sync/userActions';

const TIME = '2027-03-20T09:00:00.000Z';

function listTreatments() {
  return screen
    .getAllByRole('link')
    .flatMap(card =>
      CARE_TYPES.filter(type =>
        within(card).queryByText(domain.careType[type]),
      ),
    );
}

async function sortByTreatment() {
  await pressControl('button', 'Filter and sort');
  await pressControl('button', 'Treatment');
  await pressControl('button', 'Done');
}

test('a sort pages through the report, with the entries of the device at their positions', async () => {
  const {items, plant} = buildMasterData();
  const [first, second, third] = (
    ['fertilizing', 'trimming', 'watering'] as const
  ).map(type => buildCareEntry({plantId: plant.id, type}));
  const app = await renderApp({
    time: TIME,
    route: {name: 'CareList'},
    seed: ({server, user}) => {
      server.pushItems(user, items);
      server.writeDocuments(user.orgId, 'careEntries', [third!]);
      server.registerRoute('GET', '/reports/careEntries', ({query}) => {
        if (!query.sort) {
          return {rows: []};
        }
        return query.cursor
          ? {rows: [second, third]}
          : {rows: [first], nextCursor: 'second page'};
      });
    },
  });
  await pressControl('tab', 'Entries');
  await sortByTreatment();
  await screen.findByText('First 1 entry');
  expect(listTreatments()).toEqual(['fertilizing']);
  expect(app.server.requests.map(({query}) => query)).toContainEqual({
    sort: 'type',
    order: 'asc',
    typeOrder: 'fertilizing,other,pestTreatment,repotting,trimming,watering',
    limit: expect.anything(),
  });

  await act(() =>
    saveOrThrow(
      getUserServices(app.services),
      createCareAction(plant.id, {
        type: 'fertilizing',
        capturedAt: TIME,
      }),
    ),
  );
  await screen.findByText('First 2 entries');
  await pressControl('button', 'Load more entries');
  await screen.findByText('4 entries');
  expect(listTreatments()).toEqual([
    'fertilizing',
    'fertilizing',
    'trimming',
    'watering',
  ]);
});

test('a sort offline covers the entries that the list had not read', async () => {
  const {items, plant} = buildMasterData();
  const app = await renderApp({
    time: TIME,
    route: {name: 'CareList'},
    seed: ({server, user, device}) => {
      server.pushItems(user, items);
      [100, 2_000].forEach((length, dayIndex) => {
        const capturedAt = new Date(
          Date.parse(TIME) + dayIndex * DAY_MS,
        ).toISOString();
        const type = dayIndex === 0 ? 'fertilizing' : 'watering';
        device.controls.setTime(capturedAt);
        server.writeDocuments(
          user.orgId,
          'careEntries',
          Array.from({length}, () =>
            buildCareEntry({
              plantId: plant.id,
              type,
              capturedAt,
            }),
          ),
        );
      });
    },
  });
  await pressControl('tab', 'Entries');
  await screen.findByText('2,000 recent entries');
  await act(async () => app.device.controls.setConnected(false));
  await sortByTreatment();
  await screen.findByText('2,100 recent entries');
  expect(listTreatments()[0]).toBe('fertilizing');
});
