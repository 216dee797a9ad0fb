import { expect } from '@playwright/test';

import {
  dragBesidePalm,
  dragFingers,
  dragStylus,
  dragThrough,
  getDrawing,
  getPixel,
  openDrawing,
  startDrag,
} from '../support/drawingPage';
import { selectRadio } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';
import { getPrintedHtml } from '../support/sharingSteps';

const LINE = '200,300 400,300';

const pollRedChannel = (page, point) => expect.poll(async () => (await getPixel(page, point))[0]);
const expectDarkPixel = (page, point) => pollRedChannel(page, point).toBeLessThan(90);
const expectLightPixel = (page, point) => pollRedChannel(page, point).toBeGreaterThan(200);
const expectContents = (page, contents) =>
  expect(getDrawing(page)).toHaveAccessibleName(`Drawing, ${contents}`);

async function holdUntilSnapped(page) {
  await page.waitForFunction(() => window.preview.services.haptics.playedKinds.includes('impact'));
}

async function selectThickPen(page) {
  await pressExactButtons(page, 'Colour and width');
  await selectRadio(page, 'Thick');
}

test.describe('an empty drawing', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('mid-term,plus');
    await openDrawing(page, 'Cognition');
    await selectThickPen(page);
  });

  test('shows a stroke while it is being drawn', async ({ page }) => {
    await startDrag(page, LINE);

    await expectDarkPixel(page, '300,300');
    await expectContents(page, '0 strokes');
  });

  test('draws a dot for a tap', async ({ page }) => {
    await dragThrough(page, '300,300');

    await expectContents(page, '1 stroke');
    await expectDarkPixel(page, '300,300');
  });

  test('straightens a held line', async ({ page }) => {
    await startDrag(page, '100,300 250,325 450,325 600,304');
    await holdUntilSnapped(page);
    await page.mouse.up();

    await expectDarkPixel(page, '350,300');
    await expectLightPixel(page, '350,325');
  });

  test('rounds a held circle', async ({ page }) => {
    const ellipse = Array.from({ length: 17 }, (_, index) => (index * Math.PI) / 8).map(
      (angle) => `${360 + 165 * Math.cos(angle)},${400 + 135 * Math.sin(angle)}`,
    );

    await startDrag(page, ellipse.join(' '));
    await holdUntilSnapped(page);
    await page.mouse.up();

    await expectDarkPixel(page, '212,400');
    await expectDarkPixel(page, '360,252');
  });

  test('widens a stroke with stylus pressure', async ({ page }) => {
    await dragStylus(page, '100,300 200,300 300,300 400,300 500,300', 1);
    await dragStylus(page, '100,420 200,420 300,420 400,420 500,420', 0.05);

    await expectDarkPixel(page, '300,304');
    await expectLightPixel(page, '300,424');
  });

  test('adds each image picked from the library', async ({ page }) => {
    const png = await page.screenshot({ clip: { x: 0, y: 0, width: 40, height: 30 } });
    await page.evaluate(
      (bytes) => {
        const content = new Uint8Array(bytes);
        window.preview.services.imagePicker.queueFiles([
          { fileName: 'first.png', content },
          { fileName: 'second.png', content },
        ]);
      },
      [...png],
    );

    await pressExactButtons(page, 'Reuse picture', 'Photos');

    await expectContents(page, '0 strokes, 2 pictures');
  });

  test('ignores the drift of a palm once a stylus has drawn', async ({ page }) => {
    await dragStylus(page, LINE, 0.5);
    await expectDarkPixel(page, '300,300');

    await dragFingers(page, '500,800', '500,776');

    await expectDarkPixel(page, '300,300');
  });

  test('draws only the stylus when it is reported as a finger beside a palm', async ({ page }) => {
    await dragStylus(page, LINE, 0.5);
    await expectDarkPixel(page, '300,300');

    await dragBesidePalm(page, '500,800 600,700', '200,500 250,500 300,500 350,500 400,500');

    await expectContents(page, '2 strokes');
    await expectDarkPixel(page, '300,500');
  });

  test('scrolls with one finger once a stylus has drawn', async ({ page }) => {
    await dragStylus(page, LINE, 0.5);
    await expectDarkPixel(page, '300,300');

    await dragFingers(page, '500,800', '500,600');

    await expectLightPixel(page, '300,300');
    await expectContents(page, '1 stroke');
  });
});

test.describe('a drawing with a line', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('mid-term,plus');
    await openDrawing(page, 'Cognition');
    await selectThickPen(page);
    await dragThrough(page, LINE);
    await expectDarkPixel(page, '300,300');
  });

  async function selectLine(page) {
    await selectRadio(page, 'Lasso');
    await dragThrough(page, '150,240 450,240 450,360 150,360');
    await page.getByRole('toolbar', { name: 'Selection' }).waitFor();
  }

  test('reopens on the drawing when the note has no text', async ({ page }) => {
    await pressExactButtons(page, 'Back', /^Cognition note.*Drawing/);

    await expectDarkPixel(page, '300,300');
  });

  test('removes the line on undo', async ({ page }) => {
    await pressExactButtons(page, 'Undo');

    await expectLightPixel(page, '300,300');
  });

  test('restores a deleted selection from its toast', async ({ page }) => {
    await selectLine(page);
    await pressExactButtons(page, 'Delete');
    await page.getByText('Selection deleted').waitFor();
    await expectLightPixel(page, '300,300');

    await page.getByRole('button', { name: 'Undo' }).filter({ hasText: 'Undo' }).click();

    await expectDarkPixel(page, '300,300');
  });

  test('erases the line', async ({ page }) => {
    await selectRadio(page, 'Eraser');

    await dragThrough(page, '250,200 250,420');

    await expectLightPixel(page, '350,300');
    await expectContents(page, '0 strokes');
  });

  test('moves a lassoed line', async ({ page }) => {
    await selectLine(page);

    await dragThrough(page, '300,300 300,600');

    await expectDarkPixel(page, '300,600');
    await expectLightPixel(page, '300,300');
  });

  test('resizes a lassoed line by its handle', async ({ page }) => {
    await selectLine(page);

    await dragThrough(page, '424,324 636,336');

    await expectDarkPixel(page, '560,306');
  });

  test('recolors a lassoed line', async ({ page }) => {
    await selectLine(page);

    await pressExactButtons(page, 'Colour');
    await selectRadio(page, 'Red');

    await expect(async () => {
      const [red, green] = await getPixel(page, '300,300');
      expect(red - green).toBeGreaterThan(100);
    }).toPass();
  });

  test('scrolls with two fingers without drawing', async ({ page }) => {
    await dragFingers(page, '250,800 450,800', '250,600 450,600');

    await expectLightPixel(page, '300,300');
    await expectContents(page, '1 stroke');
  });

  test('draws below the first screen after scrolling with the buttons', async ({ page }) => {
    await selectRadio(page, 'Scroll and zoom');
    await pressExactButtons(page, 'Scroll down');
    await expectLightPixel(page, '300,300');
    await selectRadio(page, 'Pen');

    await dragThrough(page, '300,800 300,1100');

    await expectContents(page, '2 strokes');
    await expectDarkPixel(page, '300,1000');
  });

  test('zooms with a pinch', async ({ page }) => {
    await dragFingers(page, '240,300 360,300', '60,300 540,300');

    await expectDarkPixel(page, '450,300');
  });

  test('shows black ink as light in dark mode', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });

    await expectLightPixel(page, '300,300');
  });
});

test('keeps ink dark over a reused image in dark mode', async ({ page, openScenario }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openScenario('note-images,plus');
  await openDrawing(page);
  await pressExactButtons(page, 'Reuse picture', /Week 3/);
  await selectThickPen(page);
  await expectLightPixel(page, '100,620');

  await dragThrough(page, '20,620 300,620');

  await expectContents(page, '1 stroke, 1 picture');
  await expectDarkPixel(page, '100,620');
});

test('exports the open drawing after Plus expires', async ({ page, openScenario }) => {
  await openScenario('mid-term,plus,drawing');
  await openDrawing(page);
  await page.evaluate(() => window.preview.setTime('2027-09-06T10:00'));

  await pressExactButtons(page, 'More', 'Share', /^PDF/);

  expect(await getPrintedHtml(page)).toContain('<figure class="drawing">');
});
