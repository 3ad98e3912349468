import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

// A fake of @dr.pogodin/react-native-fs over a temporary directory. It reproduces the platform
// differences of ReactNativeFs.mm and ReactNativeFsModule.kt.

const containerDirectory = fs.mkdtempSync(path.join(tmpdir(), 'tailboard-fs-'));
const apkAssetsDirectory = `${containerDirectory}/apk`;

export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const MainBundlePath = `${containerDirectory}/Tailboard.app`;

export function clearFileSystem() {
  fs.rmSync(containerDirectory, { recursive: true, force: true });
}

/** Adds an asset where the current platform's build would put it. */
export function addBundledAsset(assetPath, content) {
  const filePath = `${Platform.OS === 'android' ? apkAssetsDirectory : MainBundlePath}/${assetPath}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export const exists = jest.fn(async filePath => fs.existsSync(filePath));

export const mkdir = jest.fn(async directory => fs.mkdirSync(directory, { recursive: true }));

export const unlink = jest.fn(async filePath => fs.rmSync(filePath, { recursive: true }));

export const readdir = jest.fn(async directory => fs.readdirSync(directory));

export const readFile = jest.fn(async (filePath, encoding = 'utf8') =>
  fs.readFileSync(filePath, encoding),
);

export const writeFile = jest.fn(async (filePath, content, encoding = 'utf8') =>
  fs.writeFileSync(filePath, content, encoding),
);

export const moveFile = jest.fn(async (sourcePath, targetPath) => {
  if (Platform.OS === 'ios' && fs.existsSync(targetPath)) {
    throw new Error(`targetPath "${targetPath}" already exists`);
  }
  fs.renameSync(sourcePath, targetPath);
});

export const readFileAssets = jest.fn((assetPath, encoding) =>
  readFile(`${apkAssetsDirectory}/${assetPath}`, encoding),
);

export const copyFileAssets = jest.fn(async (assetPath, targetPath) =>
  fs.copyFileSync(`${apkAssetsDirectory}/${assetPath}`, targetPath),
);

export const copyFile = jest.fn(async (sourcePath, targetPath) =>
  fs.copyFileSync(sourcePath, targetPath, Platform.OS === 'ios' ? fs.constants.COPYFILE_EXCL : 0),
);
