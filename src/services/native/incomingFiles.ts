import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Directory, File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { IncomingFile, IncomingFileService, Unsubscribe } from '../deviceServices';
import { getParentDirectory, toFileUri } from './paths';

/** Where iOS puts its copies of received and of picked files, relative to the app's container. */
const INBOX_PATHS = ['Documents/Inbox', 'tmp/com.tailboard.app-Inbox'];

const pendingUris: string[] = [];
let deliverUri: ((uri: string) => void) | null = null;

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
  } catch {
    // The next launch deletes what remains.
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

function receiveUri(uri: string): void {
  if (deliverUri) {
    deliverUri(uri);
  } else {
    pendingUris.push(uri);
  }
}

/** Receives the file that launched the app, if any, and each one that is opened afterwards. */
export function listenForOpenedFiles(): Unsubscribe {
  const receivedUris: string[] = [];

  function handleUri(uri: string): void {
    receivedUris.push(uri);
    receiveUri(uri);
  }

  Linking.getInitialURL().then(launchUri => {
    if (launchUri && !receivedUris.includes(launchUri)) {
      handleUri(launchUri);
    }
    // Any other copy was left by a process that was killed before it called `discard`.
    deleteInboxFiles(fileName => !receivedUris.some(uri => new File(uri).name === fileName));
  });

  const subscription = Linking.addEventListener('url', ({ url }) => handleUri(url));
  return () => subscription.remove();
}

export const incomingFiles: IncomingFileService = {
  async pickFile() {
    // No type filter, because a renamed file must open too.
    const { result: file } = await File.pickFileAsync({});
    return file && toIncomingFile(file);
  },

  subscribeToReceivedFiles(onFile, onError) {
    deliverUri = uri => {
      try {
        onFile(toIncomingFile(new File(uri)));
      } catch (error) {
        onError(error);
      }
    };
    pendingUris.splice(0).forEach(receiveUri);
    return () => {
      deliverUri = null;
    };
  },
};
