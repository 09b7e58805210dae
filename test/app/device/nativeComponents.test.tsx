import {describe, expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import decodeQR from 'qr/decode.js';
import {createRef, useImperativeHandle} from 'react';
import {NativeModules, Platform} from 'react-native';
import type {CameraRef, CameraViewProps} from 'react-native-vision-camera';
import {createQrFrame} from '../../../src/services/device/common/qrFrame.utils';
import type {
  CameraPreviewHandle,
  DeviceServices,
} from '../../../src/services/device/device.types';
import {createFakeNativeModules} from '../../fakes/fakeNativeModules';

const QR_TEXT =
  'https://plants.example/app/plants/0b6f1c0e-6c1b-4a53-9d55-0c2a4f1f7a11';

/** A nitro-image Image whose pixels show QR_TEXT in the centre of a grey scene. */
function createSnapshot(width: number, height: number) {
  return {
    width,
    height,
    dispose: disposeImage,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createSnapshot(newWidth, newHeight),
    async toRawPixelDataAsync() {
      const code = createQrFrame(QR_TEXT);
      const pixels = new Uint8Array(width * height * 4).fill(160);
      const rowByteCount = code.width * 4;
      for (let row = 0; row < code.height; row += 1) {
        pixels.set(
          code.data.subarray(row * rowByteCount, (row + 1) * rowByteCount),
          ((row + 200) * width + 80) * 4,
        );
      }
      return {width, height, buffer: pixels.buffer, pixelFormat: 'RGBA'};
    },
  };
}

function FakeCamera({ref}: CameraViewProps) {
  useImperativeHandle(
    ref,
    () =>
      ({
        preview: {},
        takeSnapshot() {
          if (Platform.OS === 'ios') {
            throw new Error('takeSnapshot() is not available on iOS!');
          }
          return Promise.resolve(createSnapshot(1080, 1920));
        },
      }) as unknown as CameraRef,
  );
  return null;
}

const disposeImage = jest.fn();
const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/photo.jpg'}));
const mockVisionCamera = {
  Camera: FakeCamera,
  CommonResolutions: {},
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn<() => Promise<boolean>>(),
  },
  getDefaultCameraDevice: jest.fn<() => Promise<object | undefined>>(),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(
    (_options: {onObjectsScanned(objects: object[]): void}) => ({}),
  ),
  usePhotoOutput: jest.fn((_options: object) => ({capturePhotoToFile})),
};
jest.mock('react-native-vision-camera', () => mockVisionCamera);

const nativeModules = createFakeNativeModules();
Object.assign(NativeModules, nativeModules);
const {camera, DateInput}: DeviceServices =
  require('../../../src/services/device/native').createNativeDeviceServices();

describe('camera', () => {
  async function renderPreview() {
    const ref = createRef<CameraPreviewHandle>();
    await render(
      <camera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />,
    );
    return ref.current!;
  }

  test('requestPermission distinguishes no camera, a refusal and a grant', async () => {
    mockVisionCamera.getDefaultCameraDevice
      .mockResolvedValueOnce(undefined)
      .mockResolvedValue({id: '0'});
    mockVisionCamera.VisionCamera.requestCameraPermission
      .mockResolvedValueOnce(false)
      .mockResolvedValueOnce(true);
    expect(await camera.requestPermission()).toBe('unavailable');
    expect(await camera.requestPermission()).toBe('denied');
    expect(await camera.requestPermission()).toBe('granted');
  });

  test('captureFrame returns decodable pixels without taking a photo', async () => {
    capturePhotoToFile.mockClear();
    const preview = await renderPreview();
    if (Platform.OS === 'ios') {
      expect(await preview.captureFrame()).toBeNull();
      mockVisionCamera.useObjectOutput.mock.lastCall?.[0].onObjectsScanned([
        {type: 'qr', value: QR_TEXT},
      ]);
    }
    const frame = (await preview.captureFrame())!;
    expect(decodeQR(frame)).toBe(QR_TEXT);
    expect(frame.height).toBeLessThanOrEqual(640);
    expect(capturePhotoToFile).not.toHaveBeenCalled();
    expect(disposeImage).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 2 : 0,
    );
  });

  test('capturePhoto requests JPEG and returns a file URI', async () => {
    const preview = await renderPreview();
    expect(await preview.capturePhoto()).toEqual({
      uri: 'file:///tmp/photo.jpg',
    });
    expect(mockVisionCamera.usePhotoOutput.mock.lastCall?.[0]).toMatchObject({
      containerFormat: 'jpeg',
    });
  });
});

describe('DateInput', () => {
  test('reports the local calendar date, also when minimumDate is after maximumDate', async () => {
    const onChange = jest.fn();
    const timestamp = new Date(2027, 2, 1, 23, 30).getTime();
    nativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp,
    });
    await render(
      <DateInput
        accessibilityLabel="Start date"
        value="2027-02-10"
        displayText="10 Feb 2027"
        minimumDate="2027-03-01"
        maximumDate="2027-02-10"
        onChange={onChange}
      />,
    );
    const input = screen.getByLabelText('Start date');
    await (Platform.OS === 'ios'
      ? input.props.onChange({nativeEvent: {timestamp}})
      : fireEvent.press(input));
    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('when empty, starts at minimumDate on iOS and stays empty after a dismissal on Android', async () => {
    const onChange = jest.fn();
    nativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dismissedAction',
    });
    await render(
      <DateInput
        accessibilityLabel="Return date"
        value={undefined}
        displayText="Choose"
        minimumDate="2090-03-01"
        onChange={onChange}
      />,
    );
    await fireEvent.press(screen.getByLabelText('Return date'));
    expect(onChange.mock.calls).toEqual(
      Platform.OS === 'ios' ? [['2090-03-01']] : [],
    );
  });
});
