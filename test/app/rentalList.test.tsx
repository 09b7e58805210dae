import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {fillField, pressAndConfirm} from '../support/app';
import {
  openApp,
  pressControls,
  pressText,
  syncDocuments,
} from '../support/app/rentalFlows';
import {buildStock} from '../support/documents/stock';

test('Rentals filters and sorts, links a conflict, and removes unfinished work after a confirmation', async () => {
  const stock = buildStock(3);
  stock.addRental('P-001', {plannedReturnDate: '2026-03-09'});
  stock.addRental('P-002', {startDate: '2026-02-10'});
  stock.addRental('P-002', {
    startDate: '2026-03-02',
    plannedReturnDate: '2026-04-01',
  });
  const app = await openApp(stock, {name: 'RentalList'});
  const listCodes = () =>
    screen
      .getAllByText(/· Ficus$/)
      .map(({props}) => props.children.slice(0, 5));

  await screen.findByText('Conflict');
  expect(listCodes()).toEqual(['P-002', 'P-001', 'P-002']);
  await pressControls('Overdue');
  expect(listCodes()).toEqual(['P-001']);
  await pressControls('All');
  await fillField('Search rentals', 'harbour 002');
  expect(listCodes()).toEqual(['P-002', 'P-002']);
  await fillField('Search rentals', '');
  await pressControls('Filter and sort', 'Return date');
  await fillField('Lent until', '2026-03-01');
  await pressControls('Done');
  expect(listCodes()).toEqual(['P-001', 'P-002']);
  await pressControls(/^Filter and sort/, 'Reset', 'Done');

  await pressText('Conflict');
  await screen.findByText(/^This handover is kept as a draft/);
  screen.getByLabelText('Resolve');

  // Four screens above the tabs unmount the list.
  await pressText('P-002');
  await pressText('Harbour Hotel');
  await pressControls('Extend', 'Go back', 'Go back', 'Go back', 'Go back');
  await screen.findByLabelText('Search rentals');

  const params = {plantId: stock.getPlantId('P-003')};
  await app.navigateTo({name: 'RentOut', params});
  await pressControls('Save draft');
  await screen.findByText(/^Draft saved/);
  await app.navigateTo({name: 'RentOut', params});
  await screen.findByText(/^A draft was saved for this plant/);
  await pressControls(/^Customer:/, 'Harbour Hotel');
  // A second screen continues the flow, and the first must not keep its older values.
  await app.navigateTo({name: 'PlantDetail', params});
  await pressControls('Rent out', 'Next');
  await fillField('Daily rate', '4.75');
  await pressControls('Go back', 'Go back');
  await screen.findByDisplayValue('4.75');
  await pressControls('Go back');
  await screen.findByText(/^Kept on this device/);
  await app.navigateTo({name: 'RentalList'});
  await pressAndConfirm(/^Discard what you started/, 'Discard');
  await pressAndConfirm(/^Cancel the draft/, 'Cancel draft');
  await screen.findByText('The draft is cancelled.');
  expect(screen.queryByText('To finish')).toBeNull();
  const {rentals} = await syncDocuments(app);
  expect(
    rentals.filter(({plantId}) => plantId === params.plantId),
  ).toMatchObject([{state: 'cancelled'}]);
});
