import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import { createMemoryRepository } from '../fakes/memoryRepository';

export function createFakeFiles() {
  const cacheFiles = new Map<string, Buffer>();
  return {
    cacheFiles,
    readAsset: jest.fn(async assetPath =>
      readFileSync(join(__dirname, '../../src/assets', assetPath), 'base64'),
    ),
    readCacheFile: jest.fn(async path => cacheFiles.get(path)?.toString('base64') ?? null),
    writeCacheFile: jest.fn(async (path, content, encoding) => {
      cacheFiles.set(path, Buffer.from(content, encoding));
    }),
    deleteCachePath: jest.fn(async path => {
      [...cacheFiles.keys()]
        .filter(storedPath => storedPath === path || storedPath.startsWith(`${path}/`))
        .forEach(storedPath => cacheFiles.delete(storedPath));
    }),
    listCacheDirectory: jest.fn(async path => {
      const entryNames = [...cacheFiles.keys()]
        .filter(storedPath => storedPath.startsWith(`${path}/`))
        .map(storedPath => storedPath.slice(path.length + 1).split('/')[0]);
      return [...new Set(entryNames)];
    }),
  };
}

export function createFakeIncomingFile(text) {
  const bytes = Buffer.from(text);
  return {
    byteCount: bytes.length,
    readText: jest.fn(async () => new TextDecoder().decode(bytes)),
    discard: jest.fn(async () => {}),
  };
}

function createFakeIncomingFiles() {
  const pendingFiles = [];
  let listener = null;
  return {
    pickFile: jest.fn(async () => null),
    subscribeToReceivedFiles: onFile => {
      listener = onFile;
      pendingFiles.splice(0).forEach(file => onFile(file));
      return () => {
        listener = null;
      };
    },
    emitReceivedFile: file => {
      if (listener) {
        listener(file);
      } else {
        pendingFiles.push(file);
      }
    },
  };
}

function createSubscriber(listeners) {
  return listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}

export function createFakeSystemEvents() {
  const activityListeners = new Set<(isActive: boolean) => void>();
  const keyboardListeners = new Set<(height: number) => void>();
  const backListeners = new Set<() => boolean>();
  return {
    subscribeToAppActivity: createSubscriber(activityListeners),
    subscribeToKeyboardHeight: createSubscriber(keyboardListeners),
    subscribeToBackPress: createSubscriber(backListeners),
    emitAppActivity: isActive => activityListeners.forEach(listener => listener(isActive)),
    emitBackPress: () => [...backListeners].reverse().some(listener => listener()),
  };
}

function FakePdfPageView({ assetPath, onLoad }) {
  useEffect(() => onLoad(), [assetPath, onLoad]);
  return <View testID={assetPath} />;
}

function FakeDateTimePicker({ label, value, onChange, onClose }) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onClose}
    />
  );
}

export function createFakeServices(repository = createMemoryRepository()) {
  let wakeLockCount = 0;
  return {
    repository,
    database: {
      // A new object, because the app keeps its store for as long as the repository is the same.
      openRepository: jest.fn(async () => ({ ...repository })),
      archiveDatabase: jest.fn(async () => {}),
      listArchives: jest.fn(async () => []),
      copyArchiveToCache: jest.fn(async () => {}),
      deleteArchives: jest.fn(async () => {}),
    },
    files: createFakeFiles(),
    incomingFiles: createFakeIncomingFiles(),
    systemEvents: createFakeSystemEvents(),
    vibrate: jest.fn(),
    keepScreenOn: () => {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    isScreenKeptOn: () => wakeLockCount > 0,
    shareFile: jest.fn(async _file => true),
    captureView: jest.fn(async (_view, { width, height }) =>
      createCanvas(width, height).toBuffer('image/png').toString('base64'),
    ),
    PdfPageView: FakePdfPageView,
    DateTimePicker: FakeDateTimePicker,
  };
}
