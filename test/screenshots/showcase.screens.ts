import { defineScreenStates } from '../support/defineScreenStates';
import { getEditor, openNote, waitForTabletNote } from '../support/notePage';
import { openSlides } from '../support/pdfPage';

// The images in docs/images show these states.
defineScreenStates('showcase', [
  { name: 'this-week', scenario: 'showcase', prepare: waitForTabletNote },
  {
    name: 'timetable',
    scenario: 'showcase',
    prepare: (page) => page.getByRole('tab', { name: 'Timetable' }).click(),
  },
  {
    name: 'note',
    scenario: 'showcase',
    async prepare(page) {
      await openNote(page, 'Microeconomics');
      await getEditor(page).locator('.katex').first().waitFor();
    },
  },
  { name: 'slides', scenario: 'showcase', prepare: openSlides },
]);
