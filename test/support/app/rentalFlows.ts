import {fireEvent, screen} from '@testing-library/react-native';
import type {RouteTarget} from '../../../src/app/navigation/route.types';
import type {buildStock} from '../documents/stock';
import {renderApp, type RenderedApp} from './renderApp';
import {fillField} from './screenActions';

const PAD_WIDTH = 300;

export function openApp(
  stock: ReturnType<typeof buildStock>,
  route: RouteTarget,
) {
  return renderApp({
    role: 'staff',
    time: '2026-03-10T09:00:00Z',
    organisation: {rentalTerms: 'Water weekly.'},
    seed: ({server, user}) => server.pushItems(user, stock.items),
    route,
  });
}

export async function syncDocuments({
  syncNow,
  server,
  organisation,
}: RenderedApp) {
  await syncNow();
  return {
    plants: server.listDocuments(organisation.id, 'plants'),
    rentals: server.listDocuments(organisation.id, 'rentals'),
  };
}

/** Presses the last control with each label; an overlay renders after its screen. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
  }
}

export async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

export async function addEvidence(plantRating = 'Good') {
  await pressControls('From library', plantRating, 'Intact');
  await screen.findByLabelText('Remove photo 1');
}

export async function drawSignature() {
  await fillField('Printed name', 'Robin Signer');
  const pad = screen.getByLabelText('Signature pad');
  await fireEvent(pad, 'layout', {nativeEvent: {layout: {width: PAD_WIDTH}}});
  for (const [eventName, x, y] of [
    ['responderGrant', 10, 20],
    ['responderMove', 200, 100],
    ['responderRelease', 200, 100],
  ] as const) {
    const touch = {
      identifier: 0,
      locationX: x,
      locationY: y,
      pageX: x + 30,
      pageY: y + 400,
    };
    await fireEvent(pad, eventName, {
      nativeEvent: {...touch, changedTouches: [touch]},
    });
  }
}

export async function signAndComplete(expectedMessage: string) {
  await drawSignature();
  await pressControls('Complete');
  await screen.findByText(expectedMessage);
}
