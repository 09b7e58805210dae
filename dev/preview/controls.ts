import type {Unsubscribe} from '../../src/services/device/device.types';

type ControlName =
  | 'airplaneMode'
  | 'cameraPermission'
  | 'coordinates'
  | 'locationStatus'
  | 'qrText';

/** Returns a control of preview.html, the parent of this frame. */
export function getControl(name: ControlName): HTMLInputElement {
  const control = window.parent.document.querySelector<HTMLInputElement>(
    `[name="${name}"]`,
  );
  if (!control) {
    throw new Error(
      `The parent page has no control with name=${name}; open /dev/`,
    );
  }
  return control;
}

export function subscribeToControl(
  name: ControlName,
  listener: () => void,
): Unsubscribe {
  const control = getControl(name);
  const unsubscribe = (): void =>
    control.removeEventListener('input', listener);
  control.addEventListener('input', listener);
  window.addEventListener('pagehide', unsubscribe);
  return unsubscribe;
}
