import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import type {RenderedApp} from './renderApp';

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the last match, which is the one in the topmost dialog, and awaits its handler. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole(role, {name})).at(-1)!);
}

/** Like pressControl, but does not await the handler, which is pending while its dialog is open. */
export async function tapControl(role: string, name: string | RegExp) {
  await userEvent.press((await screen.findAllByRole(role, {name})).at(-1)!);
}

export async function pressAndConfirm(
  name: string | RegExp,
  confirmationName: string,
) {
  await tapControl('button', name);
  await pressControl('button', confirmationName);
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
