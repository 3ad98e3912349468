import type { IncomingFile, IncomingFileService } from '../../src/services/deviceServices';

const pendingBlobs: Blob[] = [];
let listener: ((file: IncomingFile) => void) | null = null;

function toIncomingFile(blob: Blob): IncomingFile {
  return { byteCount: blob.size, readText: () => blob.text(), discard: async () => {} };
}

export function receiveFile(blob: Blob): void {
  if (listener) {
    listener(toIncomingFile(blob));
  } else {
    pendingBlobs.push(blob);
  }
}

// Dropping a file on the app stands in for tapping it in Files, mail or AirDrop.
document.addEventListener('dragover', event => event.preventDefault());
document.addEventListener('drop', event => {
  const file = event.dataTransfer?.files[0];
  if (file) {
    event.preventDefault();
    receiveFile(file);
  }
});

export const incomingFiles: IncomingFileService = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? toIncomingFile(file) : null);
      };
      input.click();
    });
  },

  subscribeToReceivedFiles(onFile) {
    listener = onFile;
    pendingBlobs.splice(0).forEach(receiveFile);
    return () => {
      listener = null;
    };
  },
};
