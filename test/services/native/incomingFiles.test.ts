import { Linking } from 'react-native';
import { createIncomingFiles } from '../../../src/services/native/incomingFiles';
import { addFile, File } from './support/expoFileSystem';
import { setPlatform } from './support/platform';
import { clearFileSystem } from './support/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/reactNativeFs'));
jest.mock('expo-file-system', () => require('./support/expoFileSystem'));

async function launchApp(launchUri = null) {
  Linking.getInitialURL.mockResolvedValue(launchUri);
  const service = createIncomingFiles();
  await service.receiveLaunchFile();
  return service;
}

function openUri(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url });
}

function addSubscriber(service) {
  const files = [];
  const onError = jest.fn();
  const unsubscribe = service.subscribeToReceivedFiles(file => files.push(file), onError);
  return { files, onError, unsubscribe };
}

function readTexts(files) {
  return Promise.all(files.map(file => file.readText()));
}

async function pickUri(uri) {
  File.pickFileAsync.mockResolvedValueOnce({ result: new File(uri), canceled: false });
  return createIncomingFiles().pickFile();
}

afterEach(clearFileSystem);

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('resolves with null when the picker is canceled', async () => {
    expect(await createIncomingFiles().pickFile()).toBeNull();
  });

  it('reports the size in bytes', async () => {
    const file = await pickUri(addFile('Downloads/a.tailboard', 'Peña'));

    expect(file.byteCount).toBe(5);
  });

  it('reads UTF-8 without its byte-order mark', async () => {
    const file = await pickUri(addFile('Downloads/Elm St #2.tailboard', '\uFEFFPeña'));

    expect(await file.readText()).toBe('Peña');
  });

  it("keeps the user's original on discard, even in a directory named Inbox", async () => {
    const uri = addFile('Drive/Inbox/a.tailboard');
    const { files } = addSubscriber(await launchApp(uri));

    await files[0].discard();

    expect(new File(uri).exists).toBe(true);
  });

  it('delivers the launch file to the first subscriber', async () => {
    const service = await launchApp(addFile('Documents/Inbox/Elm St.tailboard', 'launch'));

    expect(await readTexts(addSubscriber(service).files)).toEqual(['launch']);
  });

  it('does not deliver the launch file to a second subscriber', async () => {
    const service = await launchApp(addFile('Downloads/a.tailboard'));

    addSubscriber(service).unsubscribe();

    expect(addSubscriber(service).files).toEqual([]);
  });

  it('delivers a file each time it is opened while the app runs', async () => {
    const { files } = addSubscriber(await launchApp());
    const uri = addFile('Downloads/a.tailboard', 'opened');

    openUri(uri);
    openUri(uri);

    expect(await readTexts(files)).toEqual(['opened', 'opened']);
  });

  it('keeps a file that arrives between two subscribers', async () => {
    const service = await launchApp();
    addSubscriber(service).unsubscribe();

    openUri(addFile('Downloads/a.tailboard', 'pending'));

    expect(await readTexts(addSubscriber(service).files)).toEqual(['pending']);
  });

  it('rejects readText for a file that is no longer readable', async () => {
    const uri = addFile('Downloads/a.tailboard');
    new File(uri).delete();

    const { files } = addSubscriber(await launchApp(uri));

    await expect(files[0].readText()).rejects.toThrow('ENOENT');
  });

  it('reports a URI that is not a file to onError', async () => {
    const { onError } = addSubscriber(await launchApp('unknown:incident'));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['android', 2],
  ['ios', 1],
])('on %s delivers the launch URI of two mounts %d time(s)', async (platform, expectedCount) => {
  setPlatform(platform);
  const service = await launchApp(addFile('Downloads/a.tailboard'));
  const { files } = addSubscriber(service);

  await service.receiveLaunchFile();

  expect(files).toHaveLength(expectedCount);
});

describe.each(['Documents/Inbox', 'tmp/com.tailboard.app-Inbox'])("iOS's copy in %s", inboxPath => {
  beforeEach(() => setPlatform('ios'));

  it('is deleted on discard', async () => {
    const uri = addFile(`${inboxPath}/Elm St.tailboard`);
    const file = await pickUri(uri);

    await file.discard();

    expect(new File(uri).exists).toBe(false);
  });

  it('is kept when another file is discarded', async () => {
    const uri = addFile(`${inboxPath}/a.tailboard`);
    const otherFile = await pickUri(addFile(`${inboxPath}/b.tailboard`));

    await otherFile.discard();

    expect(new File(uri).exists).toBe(true);
  });

  it('is deleted at the next launch when it was never discarded', async () => {
    const uri = addFile(`${inboxPath}/a.tailboard`);

    await launchApp();

    expect(new File(uri).exists).toBe(false);
  });
});
