import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Size } from '../domain/formModel/geometry';
import type { Repository } from '../storage/repository';
import type { SqliteDriver } from '../storage/sqlite/connection';

export type Unsubscribe = () => void;

export interface DatabaseService {
  /** Rejects when the database cannot be opened, is damaged or is newer than the app. */
  openRepository(): Promise<Repository>;
  /** Renames the database files, so that the next `openRepository` creates an empty database. */
  archiveDatabase(): Promise<void>;
  /** Resolves with the names of the archived databases, oldest first. */
  listArchives(): Promise<string[]>;
  /** Keeps the archived database open while `readDatabase` runs. */
  readArchive<Result>(
    archiveName: string,
    readDatabase: (driver: SqliteDriver) => Promise<Result>,
  ): Promise<Result>;
  copyArchiveToCache(archiveName: string, cachePath: string): Promise<void>;
  deleteArchives(): Promise<void>;
}

export type FileEncoding = 'base64' | 'utf8';

/** `assetPath` is relative to `src/assets`; `cachePath` is relative to the cache directory. */
export interface FileService {
  /** Resolves with base64. */
  readAsset(assetPath: string): Promise<string>;
  /** Resolves with base64, or with null when the file does not exist. */
  readCacheFile(cachePath: string): Promise<string | null>;
  /** Creates parent directories. A failed write rejects and leaves no partial file. */
  writeCacheFile(cachePath: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deleteCachePath(cachePath: string): Promise<void>;
  /** Resolves with the names of a directory's entries, or with [] when it does not exist. */
  listCacheDirectory(cachePath: string): Promise<string[]>;
}

/** The type of a `.tailboard` file. Info.plist and AndroidManifest.xml declare it too. */
export const INCIDENT_FILE_MIME_TYPE = 'application/vnd.tailboard+json';

export interface SharedFile {
  cachePath: string;
  mimeType:
    | 'application/pdf'
    | 'text/plain'
    | 'text/csv'
    | 'application/vnd.sqlite3'
    | typeof INCIDENT_FILE_MIME_TYPE;
}

/** A file from outside the app. Its name and type are not reliable, so neither is exposed. */
export interface IncomingFile {
  byteCount: number;
  /** Resolves with the UTF-8 content, without a byte-order mark. */
  readText(): Promise<string>;
  /** Deletes the copy that the system made for the app, never the original. Never rejects. */
  discard(): Promise<void>;
}

export interface IncomingFileService {
  /** Opens the system's file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /**
   * Reports each file that another app opens in Tailboard, to one subscriber at a time. A file
   * that arrives while there is none, such as the one that launched the app, goes to the next.
   */
  subscribeToReceivedFiles(
    onFile: (file: IncomingFile) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}

export interface SystemEvents {
  /** `isActive` is false on every event after which the process may be killed without notice. */
  subscribeToAppActivity(listener: (isActive: boolean) => void): Unsubscribe;
  /** Reports the dp of the window that the keyboard covers, without Android's navigation bar. */
  subscribeToKeyboardHeight(listener: (height: number) => void): Unsubscribe;
  /** Android's Back. The latest listener runs first; returning true consumes the event. */
  subscribeToBackPress(listener: () => boolean): Unsubscribe;
}

export interface PdfPageViewProps extends Size {
  /** A one-page PDF. */
  assetPath: string;
  onLoad: () => void;
  onError: (error: unknown) => void;
}

/** Mounted while the user picks. Renders inline on iOS and opens a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The accessible name, such as "Start date". */
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  /** Called when the picker closes itself. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** Everything that exists only on a phone. The entry point passes it to `<App>`. */
export interface DeviceServices {
  database: DatabaseService;
  files: FileService;
  incomingFiles: IncomingFileService;
  systemEvents: SystemEvents;
  /** Plays the alert pattern once. Does nothing on a device without a motor, such as an iPad. */
  vibrate(): void;
  /** Keeps the screen on until every caller has called its returned function. */
  keepScreenOn(): Unsubscribe;
  /** Resolves with false when the user cancels. It may never settle if iOS cannot present. */
  shareFile(file: SharedFile): Promise<boolean>;
  /** Resolves with a base64 PNG, with alpha, of a mounted `collapsable={false}` view. */
  captureView(view: View, pixelSize: Size): Promise<string>;
  PdfPageView: ComponentType<PdfPageViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
