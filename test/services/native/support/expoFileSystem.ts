import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { DocumentDirectoryPath } from './reactNativeFs';

// A fake of expo-file-system over the same temporary directory as the fake of react-native-fs. It
// reproduces the results and errors of FileSystemFile.swift and FileSystemFile.kt.

const containerDirectory = path.dirname(DocumentDirectoryPath);
const CONTENT_URI_PREFIX = 'content://provider/';

function toPath(uri) {
  return uri.startsWith(CONTENT_URI_PREFIX)
    ? path.join(containerDirectory, decodeURIComponent(uri.slice(CONTENT_URI_PREFIX.length)))
    : fileURLToPath(uri);
}

/** Writes a file and returns the URI under which the current platform would hand it over. */
export function addFile(relativePath, content = '') {
  const filePath = path.join(containerDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return Platform.OS === 'android'
    ? `${CONTENT_URI_PREFIX}${encodeURIComponent(relativePath)}`
    : pathToFileURL(filePath).href;
}

class FileSystemPath {
  constructor(uri, ...segments) {
    this.path = path.join(toPath(uri), ...segments);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends FileSystemPath {
  /** The library reports every failure as a cancellation. */
  static pickFileAsync = jest.fn(async () => ({ result: null, canceled: true }));

  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  async text() {
    const isIos = Platform.OS === 'ios';
    return new TextDecoder('utf-8', { fatal: isIos, ignoreBOM: !isIos }).decode(
      fs.readFileSync(this.path),
    );
  }
}

export class Directory extends FileSystemPath {
  list() {
    return fs.readdirSync(this.path).map(name => new File(pathToFileURL(this.path).href, name));
  }
}
