import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Directory, File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { IncomingFile, IncomingFileService } from '../deviceServices';
import { logError } from '../errorLog';
import { getParentDirectory, toFileUri } from './paths';

/** Where iOS puts its copies of received and of picked files, relative to the app's container. */
const INBOX_PATHS = ['Documents/Inbox', 'tmp/com.tailboard.app-Inbox'];

export interface NativeIncomingFiles extends IncomingFileService {
  /** Receives the file that started the activity or process. Call it when the app mounts. */
  receiveLaunchFile(): Promise<void>;
}

function listInboxFiles(): (File | Directory)[] {
  if (Platform.OS !== 'ios') {
    return [];
  }
  const containerUri = toFileUri(getParentDirectory(DocumentDirectoryPath));
  return INBOX_PATHS.map(inboxPath => new Directory(containerUri, inboxPath))
    .filter(directory => directory.exists)
    .flatMap(directory => directory.list());
}

/** Selects by name, because iOS spells the same path both with and without `/private`. */
function deleteInboxFiles(shouldDelete: (fileName: string) => boolean): void {
  try {
    listInboxFiles()
      .filter(file => shouldDelete(file.name))
      .forEach(file => file.delete());
  } catch (error) {
    // The next launch deletes what remains.
    logError('deleteInboxFiles', error);
  }
}

function toIncomingFile(file: File): IncomingFile {
  return {
    // Despite its type, `size` is null for an unreadable file, for which `text` rejects.
    byteCount: file.size ?? 0,
    // iOS removes a byte-order mark, and Android does not.
    readText: async () => (await file.text()).replace(/^\uFEFF/, ''),
    discard: async () => deleteInboxFiles(fileName => fileName === file.name),
  };
}

export function createIncomingFiles(): NativeIncomingFiles {
  const receivedUris: string[] = [];
  const pendingUris = new Set<string>();
  let subscriber: ((uri: string) => void) | null = null;
  let hasReadLaunchUri = false;

  function receiveUri(uri: string): void {
    receivedUris.push(uri);
    if (subscriber) {
      subscriber(uri);
    } else {
      pendingUris.add(uri);
    }
  }

  Linking.addEventListener('url', ({ url }) => receiveUri(url));

  return {
    async receiveLaunchFile() {
      // Each Android activity has its own launch URI. iOS repeats that of the process.
      if (Platform.OS === 'ios' && hasReadLaunchUri) {
        return;
      }
      hasReadLaunchUri = true;
      const launchUri = await Linking.getInitialURL();
      if (launchUri) {
        receiveUri(launchUri);
      }
      // Any other copy was left by a process that was killed before it called `discard`.
      deleteInboxFiles(fileName => receivedUris.every(uri => new File(uri).name !== fileName));
    },

    async pickFile() {
      // No type filter, because a renamed file must open too.
      const { result: file } = await File.pickFileAsync({});
      return file && toIncomingFile(file);
    },

    subscribeToReceivedFiles(onFile, onError) {
      subscriber = uri => {
        try {
          onFile(toIncomingFile(new File(uri)));
        } catch (error) {
          onError(error);
        }
      };
      pendingUris.forEach(subscriber);
      pendingUris.clear();
      return () => {
        subscriber = null;
      };
    },
  };
}
