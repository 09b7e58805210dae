import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {TextInput, View} from 'react-native';
import type {
  CameraPreviewProps,
  DateInputProps,
} from '../../src/services/device/device.types';
import {
  createFakeDeviceServices,
  type FakeDeviceControls,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from './fakeDeviceServices';
import {createQrFrame} from '../../src/services/device/common/qrFrame.utils';

interface FakeCameraControls {
  /** The text of the QR code in front of the camera. */
  visibleQrText?: string;
  /** When set, the preview reports it instead of becoming ready. */
  cameraError?: Error;
}

export interface FakeDeviceServicesWithComponents extends FakeDeviceServices {
  controls: FakeDeviceControls & FakeCameraControls;
}

/** Select a date with `fireEvent.changeText(input, '2027-03-01')`. */
function FakeDateInput({
  accessibilityLabel,
  value,
  displayText,
  onChange,
}: DateInputProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: displayText}}
      value={value ?? ''}
      onChangeText={text => onChange(text || undefined)}
    />
  );
}

/** createFakeDeviceServices with a camera preview and a date input, for tests that render. */
export function createFakeDeviceServicesWithComponents(
  options?: FakeDeviceOptions,
): FakeDeviceServicesWithComponents {
  const services: FakeDeviceServicesWithComponents = createFakeDeviceServices({
    DateInput: FakeDateInput,
    ...options,
  });
  const {controls} = services;

  function FakeCameraPreview({ref, onReady, onError}: CameraPreviewProps) {
    const reportState = useEffectEvent(() =>
      controls.cameraError ? onError(controls.cameraError) : onReady(),
    );
    useEffect(() => {
      reportState();
    }, []);
    useImperativeHandle(
      ref,
      () => ({
        capturePhoto: async () => ({uri: 'file:///camera/photo.jpg'}),
        captureFrame: async () =>
          controls.visibleQrText ? createQrFrame(controls.visibleQrText) : null,
      }),
      [],
    );
    return <View testID="camera-preview" />;
  }

  return {
    ...services,
    camera: options?.camera ?? {...services.camera, Preview: FakeCameraPreview},
  };
}
