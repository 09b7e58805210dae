import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import type {RenderedApp} from './renderApp';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

/** Presses a button whose handler awaits a dialog, which fireEvent would wait for. */
export async function pressAndConfirm(name: string | RegExp, answer: string) {
  const button = await screen.findByRole('button', {name});
  await userEvent.press(button);
  await pressControl('button', answer);
}

/** Syncs, and lists the server's entries that are not deleted. */
export async function listSyncedEntries<
  Name extends 'careEntries' | 'conditionEntries',
>({server, organisation, syncNow}: RenderedApp, collection: Name) {
  await syncNow();
  return server
    .listDocuments(organisation.id, collection)
    .filter(entry => !entry.deleted);
}
