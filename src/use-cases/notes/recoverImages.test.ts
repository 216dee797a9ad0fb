import { getNoteBody } from '@/database/noteBodies';
import { buildStroke } from '@test/support/buildDrawingElements';
import { restartTestContext } from '@test/support/createTestContext';
import {
  createNoteTestContext,
  EARLIER_ECONOMICS_KEY,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';

import { recoverImages } from './recoverImages';
import { pickAndImportImages } from '../assets/pickImages';
import { loadDrawingElements, saveDrawingElements } from '../note-storage/drawingStorage';

const IMAGE_FILE = { fileName: 'board.jpg', content: 'pixels' };

let context;

beforeEach(async () => {
  context = await createNoteTestContext();
});

async function restartWithCameraOpen(destination, files) {
  await new Promise((resolve) => {
    // The camera opens and never returns.
    context.services.imagePicker.chooseFiles = () => new Promise(() => resolve());
    void pickAndImportImages(context, 'camera', destination, () => {});
  });
  context.services.imagePicker.undeliveredFiles = files;
  context = await restartTestContext(context);
}

it('appends the image to the note that it was taken for', async () => {
  await saveNoteText(context, EARLIER_ECONOMICS_KEY, 'Demand');
  await restartWithCameraOpen({ noteKey: EARLIER_ECONOMICS_KEY, side: 'text' }, [IMAGE_FILE]);

  await recoverImages(context);

  const { content } = await getNoteBody(context.database, EARLIER_ECONOMICS_KEY);
  expect(content).toMatchObject([{ type: 'paragraph' }, { type: 'image' }]);
});

it('adds an image that was taken for a drawing below its strokes', async () => {
  await saveDrawingElements(context, LAW_KEY, [buildStroke('stroke', '0,0 100,900')]);
  await restartWithCameraOpen({ noteKey: LAW_KEY, side: 'drawing' }, [IMAGE_FILE]);

  await recoverImages(context);

  const elements = await loadDrawingElements(context, LAW_KEY);
  expect(elements.find(({ kind }) => kind === 'picture').bounds.y).toBeGreaterThan(900);
});

it('names the note of a camera whose result was dropped', async () => {
  await restartWithCameraOpen({ noteKey: LAW_KEY, side: 'text' }, []);

  expect(await recoverImages(context)).toEqual({ noteKey: LAW_KEY, side: 'text', imageCount: 0 });
});

it('reports a dropped result only once', async () => {
  await restartWithCameraOpen({ noteKey: LAW_KEY, side: 'text' }, []);
  await recoverImages(context);

  expect(await recoverImages(context)).toBeNull();
});

it('returns null after a cancelled camera', async () => {
  await pickAndImportImages(context, 'camera', { noteKey: LAW_KEY, side: 'text' }, () => {});

  expect(await recoverImages(context)).toBeNull();
});
