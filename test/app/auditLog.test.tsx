import {expect, test} from '@jest/globals';
import {screen, userEvent} from '@testing-library/react-native';
import type {AuditLogRow} from '@frondlet/core/audit';
import {renderApp} from '../support/app/renderApp';

const EVENT: AuditLogRow = {
  id: '1',
  occurredAt: '2027-03-10T09:00:00.000Z',
  action: 'update',
  collection: 'species',
  docId: crypto.randomUUID(),
  documentName: 'Ficus',
  userId: null,
  userName: 'Ada Admin',
  conflictReason: null,
  note: null,
  previousValues: {defaultDailyRate: '2.50', careNotes: 'Keep moist'},
  newValues: {defaultDailyRate: '3.00', careNotes: null},
};

test('the audit log shows changes as cards on a phone, and opens their values', async () => {
  await renderApp({
    seed: ({server}) =>
      server.registerRoute('GET', '/audit-log', () => ({
        rows: [EVENT],
        totalCount: 1,
        nextCursor: null,
        previousCursor: null,
      })),
    route: {name: 'AuditLog'},
  });
  await userEvent.press(
    await screen.findByRole('button', {name: 'Action: All'}),
  );
  await userEvent.press(screen.getByRole('radio', {name: 'Edited'}));
  expect(
    screen.getByRole('button', {name: 'Action: Edited'}),
  ).toBeOnTheScreen();

  await userEvent.press(
    await screen.findByText(
      'Care notes: Keep moist → empty · Daily rate: €2.50 → €3.00',
    ),
  );
  expect(await screen.findByText('Keep moist')).toBeOnTheScreen();
});
