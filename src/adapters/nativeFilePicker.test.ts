import { getDocumentAsync } from 'expo-document-picker';

import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStorage } from './nativeFileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('stores a picked document whatever its name', async () => {
  await nativeFileStorage.writeFile('tmp/DocumentPicker/1.md', 'content');
  const uri = nativeFileStorage.getUri('tmp/DocumentPicker/1.md');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: '../Week 1/2.md' }],
  });

  const { path } = await nativeFilePicker.pickDocument(['markdown']);

  expect(await nativeFileStorage.readText(path)).toBe('content');
});

it('returns no document on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickDocument(['backup'])).toBeNull();
});
