import { Linking, Platform } from 'react-native';

import { linkingModule, sharingModule } from '@test/support/nativeModules';

import { nativeFileStorage } from './nativeFileStorage';
import { nativeLinking } from './nativeLinking';
import { createNativeShare } from './nativeShare';

const FILE_URI = Platform.select({
  ios: 'file:///group/Week%204.md',
  android: 'content://provider/Week%204.md',
});

beforeEach(() => {
  jest.clearAllMocks();
  linkingModule.getLinkingURL.mockReturnValue(null);
  sharingModule.getSharedPayloads.mockReturnValue([]);
});

function shareText(value) {
  sharingModule.getSharedPayloads.mockReturnValue([
    { shareType: 'text', value, mimeType: 'text/plain' },
  ]);
}

it('reads a shared Markdown file as a file', async () => {
  const shareType = Platform.select({ ios: 'file', android: 'text' });
  sharingModule.getSharedPayloads.mockReturnValue([
    { shareType, value: FILE_URI, mimeType: 'text/markdown' },
  ]);

  const payloads = await createNativeShare().getSharedPayloads();

  expect(payloads).toMatchObject([{ kind: 'file', uri: FILE_URI, fileName: 'Week 4.md' }]);
});

it.each([
  ['content://provider/Slides.PDF', 'Slides.PDF'],
  ['content://media/external/downloads/1042', 'Shared document.pdf'],
])('names the PDF at %s "%s"', async (value, expectedName) => {
  sharingModule.getSharedPayloads.mockReturnValue([
    { shareType: 'file', value, mimeType: 'application/pdf' },
  ]);

  expect(await createNativeShare().getSharedPayloads()).toMatchObject([{ fileName: expectedName }]);
});

it('keeps shared text that spells a file URL as text', async () => {
  shareText('file:///data/notes.db');

  expect(await createNativeShare().getSharedPayloads()).toEqual([
    { kind: 'text', text: 'file:///data/notes.db' },
  ]);
});

it.each([
  ['clears the share that was read', 'First', 1],
  ['keeps a share that arrived after the read', 'Second', 0],
])('%s', async (_description, currentText, expectedClearCount) => {
  const share = createNativeShare();
  shareText('First');
  await share.getSharedPayloads();
  shareText(currentText);

  await share.clearSharedPayloads();

  expect(sharingModule.clearSharedPayloads).toHaveBeenCalledTimes(expectedClearCount);
});

it('notifies its listeners of a share into the running app', () => {
  const listener = jest.fn();
  createNativeShare().subscribeToShares(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'uninotes://expo-sharing' });

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('a file that launched the app through “Open with”', () => {
  beforeEach(() => {
    linkingModule.getLinkingURL.mockReturnValue(FILE_URI);
  });

  it('is a shared payload', async () => {
    expect(await createNativeShare().getSharedPayloads()).toMatchObject([
      { uri: FILE_URI, mimeType: 'text/markdown' },
    ]);
  });

  it('is absent after clearing', async () => {
    const share = createNativeShare();
    await share.getSharedPayloads();

    await share.clearSharedPayloads();

    expect(await share.getSharedPayloads()).toEqual([]);
  });

  it('is not a link', () => {
    expect(nativeLinking.getInitialUrl()).toBeNull();
  });
});

it('deletes an opened file from the Inbox only on iOS', async () => {
  await nativeFileStorage.writeFile('Inbox/Week 4.md', 'text');
  linkingModule.getLinkingURL.mockReturnValue('file:///private/var/Documents/Inbox/Week%204.md');
  const share = createNativeShare();
  await share.getSharedPayloads();

  await share.clearSharedPayloads();

  expect(await nativeFileStorage.listFiles('Inbox')).toEqual(
    Platform.select({ ios: [], android: ['Inbox/Week 4.md'] }),
  );
});

it('reads a file that starts a new activity in the running process', async () => {
  const share = createNativeShare();

  linkingModule.getLinkingURL.mockReturnValue(FILE_URI);

  expect(await share.getSharedPayloads()).toMatchObject([{ uri: FILE_URI }]);
});
