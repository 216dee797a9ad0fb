import { printModule } from '@test/support/nativeModules';

import { nativeFileStorage } from './nativeFileStorage';
import { nativePrinter } from './nativePrinter';

beforeEach(async () => {
  await nativeFileStorage.writeFile('tmp/print/output.pdf', '%PDF');
  printModule.printToFileAsync.mockResolvedValue({
    uri: nativeFileStorage.getUri('tmp/print/output.pdf'),
  });
});

it('moves the printed file to the requested path', async () => {
  await nativePrinter.writePdf('<p></p>', 'tmp/export/Week 4.pdf', 'a4');

  expect(await nativeFileStorage.readText('tmp/export/Week 4.pdf')).toBe('%PDF');
});

it.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
])('prints on %s paper', async (paperSize, expectedSize) => {
  await nativePrinter.writePdf('<p></p>', 'tmp/export/note.pdf', paperSize);

  expect(printModule.printToFileAsync.mock.lastCall[0]).toMatchObject(expectedSize);
});
