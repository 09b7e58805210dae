import {listMonthRanges} from '@frondlet/core/statistics';
import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createFigureQueries,
  FIGURE_SOURCES,
} from '../../src/features/overview/overview.utils';
import {createReportLink} from '../../src/features/reports/utils/reportLink.utils';
import {FakeApiError} from '../fakes/FakeRouter';
import {renderApp, tapControl, type RenderAppOptions} from '../support/app';
import {
  buildConditionEntry,
  buildSpecies,
  createUpsertItem,
} from '../support/documents';
import {addRentalPeriod} from '../support/documents/rentalHistory';
import {buildStock} from '../support/documents/stock';

const TODAY = '2026-03-11';

const stock = buildStock(3);
const palm = buildSpecies({commonName: 'Palm'});
addRentalPeriod(stock, 'P-002', '2026-02-02', '2026-02-03');
addRentalPeriod(stock, 'P-002', '2026-03-05', '2026-03-06');
const dueRental = stock.addRental('P-003', {plannedReturnDate: TODAY});
stock.items.push(
  createUpsertItem('species', palm),
  createUpsertItem(
    'conditionEntries',
    buildConditionEntry({
      plantId: stock.getPlantId('P-001'),
      plantRating: 'poor',
    }),
  ),
);

function renderStock(options: RenderAppOptions) {
  return renderApp({
    time: `${TODAY}T09:00:00Z`,
    seed: ({server, user}) => server.pushItems(user, stock.items),
    ...options,
  });
}

function listFrequencyLabels(): string[] {
  return screen
    .getAllByRole('link', {name: /: \d+ rentals?$/})
    .map(row => row.props.accessibilityLabel ?? row.props['aria-label']);
}

function refuseRequest(): never {
  throw new FakeApiError('service_unavailable');
}

test('Statistics counts and sorts offline, and the monthly charts offer Retry', async () => {
  const {server, device, navigateTo} = await renderStock({});
  server.registerRoute('GET', '/statistics/months', refuseRequest);
  await act(async () => device.controls.setConnected(false));
  await navigateTo({name: 'Statistics'});
  expect(
    await screen.findByRole('link', {name: 'Available: 2'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('link', {name: 'Rented: 1'})).toBeOnTheScreen();
  expect(listFrequencyLabels()).toEqual([
    'P-002, Ficus: 2 rentals',
    'P-003, Ficus: 1 rental',
    'P-001, Ficus: 0 rentals',
  ]);
  await tapControl('button', 'Times rented, descending');
  expect(listFrequencyLabels()[2]).toMatch('P-002');
  await tapControl('button', 'Code');
  expect(listFrequencyLabels()[2]).toMatch('P-003');
  await tapControl('button', 'Times rented');
  await tapControl('tab', 'Species');
  expect(listFrequencyLabels()).toEqual([
    'Ficus, 3 plants: 3 rentals',
    'Palm, 0 plants: 0 rentals',
  ]);

  await act(async () => device.controls.setConnected(true));
  await tapControl('tab', 'Months');
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  expect(screen.queryByText('Rental income')).toBeNull();
  server.registerRoute('GET', '/statistics/months', () => ({
    months: listMonthRanges(TODAY, 0).map((month, index) => ({
      ...month,
      rentalDayCount: index,
      stockDayCount: 20,
      income: `${index}.50`,
    })),
    hasEarlierRentals: false,
  }));
  await fireEvent.press(retryButton);
  expect(await screen.findByText('€11.50')).toBeOnTheScreen();
  expect(screen.getByText('55%')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Earlier months'})).toBeDisabled();
});

test('Overview shows no figure after a failed request, and its links filter the phone lists', async () => {
  const {server, navigateTo} = await renderStock({role: 'staff'});
  server.registerRoute('GET', '/reports/plants', refuseRequest);
  server.registerRoute('GET', '/reports/rentals', ({query}) => {
    const rows =
      query.returnToDate === '2026-03-15'
        ? [{...dueRental, plantCode: 'P-003'}]
        : [];
    return {rows, totalCount: rows.length};
  });
  await navigateTo({name: 'Overview'});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  expect(screen.queryByRole('link', {name: /: \d+$/})).toBeNull();
  server.registerRoute('GET', '/reports/plants', () => ({
    rows: [],
    totalCount: 2,
  }));
  await fireEvent.press(retryButton);
  expect(
    await screen.findByRole('link', {name: '2 Available'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('link', {name: 'Due back this week: 1'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('No rental is overdue.')).toBeOnTheScreen();

  const queries = createFigureQueries(TODAY);
  for (const [name, expectedCount, expectedCode] of [
    ['dueThisWeek', '1 rental', /P-003/],
    ['handovers', '1 rental', /P-002/],
    ['poorCondition', '1 plant', /P-001/],
    ['returns', '1 rental', /P-002/],
  ] as const) {
    await navigateTo(
      createReportLink(FIGURE_SOURCES[name].collection, queries[name]),
    );
    expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
    expect(await screen.findByText(expectedCode)).toBeOnTheScreen();
  }
  await navigateTo({
    name: 'SpeciesEdit',
    params: {speciesId: stock.species.id},
  });
  expect(await screen.findByText('Plants of this species')).toBeOnTheScreen();
  expect(screen.queryByText('Merge into another species')).toBeNull();
});

test('Merging a species states the plant count, and shows a failure', async () => {
  const {server} = await renderStock({
    route: {name: 'SpeciesEdit', params: {speciesId: stock.species.id}},
  });
  async function mergeIntoPalm() {
    await tapControl('button', /Merge into another species/);
    expect(screen.queryByRole('radio', {name: 'Ficus'})).toBeNull();
    await tapControl('radio', 'Palm');
    expect(await screen.findByText(/^3 plants move to Palm/)).toBeOnTheScreen();
    await tapControl('button', 'Merge');
  }
  const path = `/species/${stock.species.id}/merge`;
  server.registerRoute('POST', path, refuseRequest);
  await mergeIntoPalm();
  expect(
    await screen.findByText(/isn’t available right now/),
  ).toBeOnTheScreen();

  server.registerRoute('POST', path, () => ({movedPlantCount: 3}));
  await mergeIntoPalm();
  expect(
    await screen.findByText('Ficus was merged into Palm'),
  ).toBeOnTheScreen();
  expect(server.requests.find(request => request.path === path)?.body).toEqual({
    targetSpeciesId: palm.id,
  });
});
