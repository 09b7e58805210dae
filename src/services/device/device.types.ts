import type {ComponentType, ReactNode, Ref} from 'react';
import type {CalendarDate} from '@frondlet/core/dates';

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One AsyncStorage database. A call takes at most 500 keys, and a value at most 500 KB. */
export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Coordinates app instances that share storage: browser tabs. A phone has one instance. */
export interface InstanceCoordinator {
  runExclusive<Result>(
    lockName: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Delivers `message` to the other instances only. */
  broadcastMessage(channelName: string, message: string): void;
  subscribeToMessages(
    channelName: string,
    listener: (message: string) => void,
  ): Unsubscribe;
}

/** A temporary image from the camera or the photo library. */
export interface CapturedImage {
  uri: string;
}

/** A file that can be sent in a multipart request. */
export interface UploadFile {
  appendToForm(form: FormData, fieldName: string): void;
}

/** Durable image files of one local store, addressed by media id. */
export interface MediaDirectory {
  /** Stores `image` as JPEG, scaled down to LIMITS.photoLongEdgePx. Success invalidates `image`. */
  writePhoto(mediaId: string, image: CapturedImage): Promise<void>;
  writePng(mediaId: string, base64Data: string): Promise<void>;
  /** Resolves null when no file has `mediaId`. */
  getDisplayUri(mediaId: string): Promise<string | null>;
  /** Resolves null when no file has `mediaId`. */
  getUploadFile(mediaId: string): Promise<UploadFile | null>;
  listMediaIds(): Promise<string[]>;
  deleteFiles(mediaIds: string[]): Promise<void>;
}

/** Downloaded images. The platform may evict an entry at any time. */
export interface ImageCache {
  getDisplayUri(cacheKey: string): Promise<string | null>;
  /** Resolves the display URI of the stored image. */
  writeImage(
    cacheKey: string,
    bytes: ArrayBuffer,
    mimeType: string,
  ): Promise<string>;
  clearImages(): Promise<void>;
}

export interface RgbaFrame {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

export interface CameraPreviewHandle {
  capturePhoto(): Promise<CapturedImage>;
  /** Resolves a small frame for QR decoding, or null while none is available. */
  captureFrame(): Promise<RgbaFrame | null>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface CameraService {
  requestPermission(): Promise<CameraPermission>;
  /** The live preview; it fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Resolves an empty array when the user cancels. Browsers and old Android may exceed `selectionLimit`. */
  pickFromLibrary(selectionLimit: number): Promise<CapturedImage[]>;
}

export type PositionResult =
  | {status: 'ok'; lat: number; lng: number; accuracyM: number}
  | {status: 'denied' | 'unavailable' | 'timeout'};

export interface LocationService {
  /** Requests permission if necessary. Never rejects and never returns a cached position. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
}

export interface ConnectivityService {
  isConnected(): boolean;
  subscribeToChanges(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isInForeground(): boolean;
  subscribeToChanges(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface PickedFile extends UploadFile {
  fileName: string;
  byteCount?: number;
}

export interface FileDropTargetProps {
  children: ReactNode;
  onDropFile: (file: PickedFile) => void;
  onDragStateChange: (isDraggingOver: boolean) => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export interface FileService {
  /** Picks a CSV or Excel file. Resolves null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone and starts a download in a browser. */
  shareFile(file: SharedFile): Promise<void>;
  /** Absent on platforms without drag and drop. */
  DropTarget?: ComponentType<FileDropTargetProps>;
}

export interface DateInputProps {
  accessibilityLabel: string;
  value: CalendarDate | undefined;
  /** The formatted value or a placeholder, for platforms whose picker is a dialog. */
  displayText: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate | undefined) => void;
}

export interface Clock {
  /** Epoch milliseconds from the device clock, which the user can change. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin in this process; never decreases. */
  getMonotonicTimeMs(): number;
}

/** Everything that differs between a phone, a browser, the development preview and tests. */
export interface DeviceServices {
  /** The server that delivered the app. Absent on phones, where the address is a setting. */
  fixedServerUrl?: string;
  /** True when the refresh token is an HttpOnly cookie instead of a SecureStore item. */
  usesRefreshCookie: boolean;
  secureStore: SecureStore;
  openDatabase(databaseName: string): KeyValueDatabase;
  openMediaDirectory(directoryName: string): MediaDirectory;
  imageCache: ImageCache;
  coordinator: InstanceCoordinator;
  camera: CameraService;
  location: LocationService;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  files: FileService;
  /** The content of a date field; the component kit draws the label and the border. */
  DateInput: ComponentType<DateInputProps>;
  clock: Clock;
  /** BCP 47 tags in the user's order of preference. */
  getLocales(): string[];
  /** Opens the system's permission settings. Absent in browsers. */
  openSystemSettings?: () => Promise<void>;
}
