import type { ComponentType, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

type PickPhotoResult =
  { status: 'picked'; uri: string } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoLibrary {
  pickPhoto(): Promise<PickPhotoResult>;
}

/** A value that the platform's `FormData` sends as a file part. */
export type PhotoUpload = { uri: string; name: string; type: string } | Blob;

/** Photos are addressed by relative name, because iOS moves the app's container on updates. */
export interface PhotoStore {
  /**
   * Copies a camera or library photo into the app's own directory.
   * The copy displays upright and is at most `PHOTO_LONG_EDGE` pixels long.
   */
  savePhoto(sourceUri: string, photoName: string): Promise<void>;
  getPhotoUri(photoName: string): Promise<string>;
  createUpload(photoName: string): Promise<PhotoUpload>;
  /** Resolves also when the photo does not exist. */
  deletePhoto(photoName: string): Promise<void>;
  /** Includes the photos that no record refers to. */
  deleteAllPhotos(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change; an unknown state counts as connected. Returns the unsubscribe function. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  region: string | null;
  /** ISO 4217. */
  currency: string | null;
  timeZone: string;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface FileCache {
  /** Resolves to the cached file's URI, and rejects on an HTTP error status. */
  downloadFile(url: string, fileName: string): Promise<string>;
  /** Renders `view`, which needs `collapsable={false}` on Android, to a PNG file and resolves to its URI. */
  captureView(view: View): Promise<string>;
  /** Deletes downloaded, captured and shared files, and temporary photos. */
  deleteAllFiles(): Promise<void>;
}

export interface SharedFile {
  /** A URI from `FileCache`; Android shares from the cache directory only. */
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'image/png';
}

export interface ShareSheet {
  /** Resolves also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PdfViewProps {
  /** A URI from `FileCache`. */
  uri: string;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** The gradient fills its parent. */
export interface GradientProps {
  /** From the top left corner to the bottom right one. */
  colors: [string, string];
}

/**
 * Dates are calendar dates (`yyyy-MM-dd`) with no time zone. Mounting the picker opens it:
 * a dialog on Android, and on iOS an inline calendar that never calls `onDismiss`.
 */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  photoStore: PhotoStore;
  network: NetworkMonitor;
  clipboard: Clipboard;
  fileCache: FileCache;
  shareSheet: ShareSheet;
  getLocale(): DeviceLocale;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
