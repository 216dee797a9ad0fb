import { getFullPageSpec } from '@/domain/pdf/pageImages';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';

export async function measureLayout(reader, file) {
  const { pageSizes } = await reader.runRequest({ type: 'measurePages', file }, 'measured');
  return createPdfLayout(pageSizes);
}

/** Renders `spec`, and names the color at `[x, y]`, which are fractions of the image's size. */
export async function readSpecColor({ page, reader, fileStorage }, file, spec, point) {
  const outputPath = fileStorage.createTemporaryPath('page.jpg');
  await reader.runRequest({ type: 'renderPage', file, spec }, 'written', { outputPath });
  const [red, green] = await page.evaluate(
    async ([base64, [x, y]]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return [...context.getImageData(x * image.width, y * image.height, 1, 1).data];
    },
    [await fileStorage.readBase64(outputPath), point],
  );
  if (red < 64) return 'black';
  return green < 128 ? 'red' : 'white';
}

/** Names the color that pdf.js shows at `point`, in fractions of the page's size. */
export async function readPageColor(fixtures, file, pageIndex, point) {
  const layout = await measureLayout(fixtures.reader, file);
  return readSpecColor(fixtures, file, getFullPageSpec(layout[pageIndex], 3), point);
}
