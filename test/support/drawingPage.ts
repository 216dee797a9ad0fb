// Playwright helpers for the drawing. Points are in page units, with the page at its initial position.
import { PAGE_WIDTH } from '@/domain/drawing/geometry';

import { parsePoints } from './buildDrawingElements';
import { openNote, selectRadio } from './notePage';

/** Encloses the caption of the `drawing` scenario. */
export const CAPTION_LASSO = '70,890 560,890 560,1000 70,1000 70,900';

const PALM_REST_DURATION_MS = 300;

export function getDrawing(page) {
  return page.getByRole('img', { name: /^Drawing/ });
}

export async function openDrawing(page, moduleTitle = 'Microeconomics') {
  await openNote(page, moduleTitle);
  await selectRadio(page, 'Pad');
  await getDrawing(page).hover();
}

async function getScreenPoints(page, pointsText) {
  const box = await getDrawing(page).boundingBox();
  const scale = box.width / PAGE_WIDTH;
  return parsePoints(pointsText).map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale }));
}

/** Presses the mouse and moves it through the points, without releasing it. */
export async function startDrag(page, pointsText) {
  const [start, ...points] = await getScreenPoints(page, pointsText);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 4 });
}

export async function dragThrough(page, pointsText) {
  await startDrag(page, pointsText);
  await page.mouse.up();
}

/** Moves one finger from each start point to the matching end point, and rests before lifting. */
export async function dragFingers(page, startPointsText, endPointsText) {
  const session = await page.context().newCDPSession(page);
  const starts = await getScreenPoints(page, startPointsText);
  const ends = await getScreenPoints(page, endPointsText);
  for (let step = 0; step <= 16; step += 1) {
    const fraction = Math.min(1, step / 10);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: starts.map(({ x, y }, id) => ({
        id,
        x: x + (ends[id].x - x) * fraction,
        y: y + (ends[id].y - y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Rests a touch on each palm point in turn, then moves one more through the stroke's points. */
export async function dragBesidePalm(page, palmPointsText, strokePointsText) {
  const session = await page.context().newCDPSession(page);
  const palmTouches = [];
  const sendEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const point of await getScreenPoints(page, palmPointsText)) {
    palmTouches.push({ ...point, id: palmTouches.length });
    await sendEvent('touchStart', palmTouches);
    await page.waitForTimeout(PALM_REST_DURATION_MS);
  }
  for (const [index, point] of (await getScreenPoints(page, strokePointsText)).entries()) {
    const strokeTouch = { ...point, id: palmTouches.length };
    await sendEvent(index === 0 ? 'touchStart' : 'touchMove', [...palmTouches, strokeTouch]);
  }
  await sendEvent('touchEnd', []);
}

export async function dragStylus(page, pointsText, force) {
  const session = await page.context().newCDPSession(page);
  const points = await getScreenPoints(page, pointsText);
  const sendEvent = (type, point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      force,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
    });
  await sendEvent('mousePressed', points[0]);
  for (const point of points) await sendEvent('mouseMoved', point);
  await sendEvent('mouseReleased', points.at(-1));
}

/** Returns the screen's `[red, green, blue]` at a point. */
export async function getPixel(page, pointText) {
  const [{ x, y }] = await getScreenPoints(page, pointText);
  const png = await page.screenshot({
    clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
  });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...png],
  );
}
