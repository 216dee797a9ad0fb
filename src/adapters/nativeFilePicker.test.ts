import { Platform } from 'react-native';

import { documentPickerModule } from '@test/support/nativeModules';

import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStorage } from './nativeFileStorage';

it.each(['../Week 1/2.md', 'LAW204: Essay 40% of mark.md'])(
  'stores a picked document named %j',
  async (name) => {
    await nativeFileStorage.writeFile('tmp/DocumentPicker/1.md', 'content');
    const uri = nativeFileStorage.getUri('tmp/DocumentPicker/1.md');
    documentPickerModule.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, name }],
    });

    const { path } = await nativeFilePicker.pickDocument(['markdown']);

    expect(await nativeFileStorage.readText(path)).toBe('content');
  },
);

it('leaves the original in place on Android, where the picker makes no copy', async () => {
  await nativeFileStorage.writeFile('provider/backup.zip', 'PK');
  const uri = nativeFileStorage.getUri('provider/backup.zip');
  documentPickerModule.getDocumentAsync.mockResolvedValue({
    assets: [{ uri, name: 'backup.zip' }],
  });

  await nativeFilePicker.pickDocument(['backup']);

  expect(await nativeFileStorage.getFileSize('provider/backup.zip')).toBe(
    Platform.select({ ios: null, android: 2 }),
  );
});

it('returns no document on cancellation', async () => {
  documentPickerModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickDocument(['backup'])).toBeNull();
});
