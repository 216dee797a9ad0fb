import { defineScreenStates } from '../support/defineScreenStates';

const TEXT_ITEM = { kind: 'text', text: 'A price ceiling below equilibrium causes a shortage.' };
const SLIDES_ITEM = { kind: 'file', fileName: 'law204_week5.pdf', content: '%PDF-1.7' };
const VIDEO_ITEM = { kind: 'file', fileName: 'Lecture.mp4', content: 'video' };

function defineShareState(name, scenario, item, expectedText) {
  async function shareItem(page) {
    await page.evaluate(
      (sharedItem) => window.preview.services.share.receiveShare([sharedItem]),
      item,
    );
    await page.getByText(expectedText).waitFor();
  }
  return { name, scenario, prepare: shareItem };
}

defineScreenStates('share-intake', [
  defineShareState('added', 'mid-term', TEXT_ITEM, 'Added to'),
  defineShareState('choose-module', 'week-vacation', TEXT_ITEM, 'Which module?'),
  defineShareState('suggested-module', 'week-vacation', SLIDES_ITEM, 'Suggested'),
  defineShareState('unsupported', 'mid-term', VIDEO_ITEM, 'wasn’t added'),
  defineShareState(
    'too-large',
    'mid-term',
    { kind: 'text', text: 'a'.repeat(600_000) },
    'over 500 KB',
  ),
  defineShareState('before-setup', 'first-run', TEXT_ITEM, 'after set-up'),
]);
