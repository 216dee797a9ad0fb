// Playwright helpers for a PDF in the browser preview.
import { parsePoints } from './buildDrawingElements';
import { getEditor, openNote } from './notePage';

export function getPdfCanvas(page) {
  return page.getByRole('img', { name: /^PDF page/ });
}

export async function pressAttachment(page) {
  await openNote(page, 'Microeconomics');
  await getEditor(page).locator('.attachment').click();
}

/** Opens the note's attachment and waits until a page has been rendered at full size. */
export async function openSlides(page) {
  await pressAttachment(page);
  await getPdfCanvas(page).hover();
  await page.evaluate(async () => {
    const listImages = () => window.preview.services.fileStorage.listFiles('cache');
    // One of the images is the attachment's thumbnail.
    while ((await listImages()).length < 2) await new Promise((resolve) => setTimeout(resolve, 50));
  });
}

/** The points are in page units from the canvas's corner. `visibleWidth` is its width in them. */
export async function dragOnPdf(page, pointsText, visibleWidth) {
  const { x, y, width } = await getPdfCanvas(page).boundingBox();
  const scale = width / visibleWidth;
  for (const [index, [pointX, pointY]] of parsePoints(pointsText).entries()) {
    await page.mouse.move(x + pointX * scale, y + pointY * scale, { steps: 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
