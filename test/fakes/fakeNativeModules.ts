import {jest} from '@jest/globals';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type {
  DocumentPickerResponse,
  KeepLocalCopyResponse,
} from '@react-native-documents/picker';
import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';
import {FakeNativeFileSystem} from './FakeNativeFileSystem';

function createKeychainModule() {
  const credentials = new Map<string, {username: string; password: string}>();
  return {
    setGenericPasswordForOptions: jest.fn(
      async (
        {service}: {service: string},
        username: string,
        password: string,
      ): Promise<object | false> => {
        credentials.set(service, {username, password});
        return {service, storage: 'keychain'};
      },
    ),
    getGenericPasswordForOptions: async ({service}: {service: string}) =>
      credentials.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}: {service: string}) =>
      credentials.delete(service),
  };
}

/** The native halves of the libraries, by module name. The libraries' JavaScript runs unchanged. */
export function createFakeNativeModules() {
  const fileSystem = new FakeNativeFileSystem();
  const eventEmitterMethods = {addListener() {}, removeListeners() {}};
  return {
    ReactNativeFs: fileSystem,
    RNKeychainManager: createKeychainModule(),
    ImageResizer: {
      createResizedImage: jest.fn(
        async (uri: string, ..._options: unknown[]) => {
          const content = fileSystem.readUri(uri);
          if (!content) {
            throw new Error('Unable to load source image from path');
          }
          const path = `${fileSystem.getConstants().CachesDirectoryPath}/resized.JPEG`;
          await fileSystem.writeFile(path, content);
          return {
            path,
            uri: `file://${path}`,
            name: 'resized.JPEG',
            size: 3,
            width: 1600,
            height: 1200,
          };
        },
      ),
    },
    ImagePicker: {
      launchImageLibrary:
        jest.fn<
          (
            options: ImageLibraryOptions,
            callback: (response: ImagePickerResponse) => void,
          ) => void
        >(),
    },
    RNDocumentPicker: {
      pick: jest.fn<() => Promise<Partial<DocumentPickerResponse>[]>>(),
      keepLocalCopy: jest.fn<() => Promise<KeepLocalCopyResponse>>(),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn<
        (options: {
          url?: string;
          urls?: string[];
        }) => Promise<{success: boolean; message: string}>
      >(),
    },
    RNCGeolocation: {
      ...eventEmitterMethods,
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
      getCurrentPosition:
        jest.fn<
          (
            options: GeolocationOptions,
            onSuccess: (position: GeolocationResponse) => void,
            onError: (error: Partial<GeolocationError>) => void,
          ) => void
        >(),
    },
    RNCNetInfo: {
      ...eventEmitterMethods,
      configure() {},
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        details: {},
      }),
    },
    RNAsyncStorage: {getKeys: jest.fn(async (_databaseName: string) => [])},
    RNCDatePicker: {
      open: jest.fn<
        () => Promise<{
          action: 'dateSetAction' | 'dismissedAction';
          timestamp?: number;
        }>
      >(),
    },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
}
