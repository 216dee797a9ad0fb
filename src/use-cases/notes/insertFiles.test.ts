import { getNoteBody } from '@/database/noteBodies';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  LAW_KEY,
  openInEditor,
} from '@test/support/noteFixtures';

import { insertPastedImage, insertPdf, insertImages } from './insertFiles';
import { loadImageSource } from '../assets/loadImageSource';

const IMAGE_FILE = { fileName: 'board.jpg', content: 'pixels' };

let context;
let page;
let target;

beforeEach(async () => {
  context = await createNoteTestContext();
  page = await openInEditor(context, ECONOMICS_KEY);
  target = { noteKey: ECONOMICS_KEY, editor: context.noteSessions.store.getState().session.editor };
});

const getInsertedNodes = () => page.commands.flatMap(({ nodes }) => nodes);

it('inserts the readable images of a selection that has a damaged one', async () => {
  context.services.imagePicker.queueFiles([{ fileName: 'damaged.jpg', content: '' }, IMAGE_FILE]);

  await expect(insertImages(context, target, 'library')).rejects.toThrow('could not be decoded');

  expect(getInsertedNodes()).toMatchObject([{ type: 'image' }]);
});

it.each([
  ['the WebView process ended', () => context.noteSessions.closeEditorInstances()],
  ['another note was opened', () => openInEditor(context, LAW_KEY, page)],
])('appends an image to its note when %s meanwhile', async (_description, interruptEditor) => {
  context.services.imagePicker.queueFiles([IMAGE_FILE]);
  await interruptEditor();

  await insertImages(context, target, 'camera');

  expect((await getNoteBody(context.database, ECONOMICS_KEY)).content).toMatchObject([
    { type: 'image' },
  ]);
});

it('stores the bytes of a pasted image', async () => {
  await insertPastedImage(context, target, { mimeType: 'image/jpeg', base64: 'cGl4ZWxz' });

  expect(await loadImageSource(context, getInsertedNodes()[0].attrs.assetId)).toBe(
    'data:image/jpeg;base64,cGl4ZWxz',
  );
});

it('returns a pasted image with its placeholder', async () => {
  const image = { mimeType: 'image/jpeg', base64: 'cGl4ZWxz', placeholder: '[Picture 2]' };

  await insertPastedImage(context, target, image);

  expect(page.commands).toMatchObject([{ type: 'insertNodes', placeholder: '[Picture 2]' }]);
});

it('inserts a PDF as an attachment with its file name', async () => {
  context.services.filePicker.queueFile({ fileName: 'Week 4.pdf', content: '%PDF-1.7' });

  await insertPdf(context, target);

  expect(getInsertedNodes()).toMatchObject([
    { type: 'attachment', attrs: { fileName: 'Week 4.pdf' } },
  ]);
});
