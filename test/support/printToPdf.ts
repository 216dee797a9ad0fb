const A4_WIDTH = 595;
const PAGE_MARGIN = 48;

function isWithinMargins({ transform: [, , , , x], width }) {
  return x >= PAGE_MARGIN - 1 && x + width <= A4_WIDTH - PAGE_MARGIN + 1;
}

/** Prints `page` on A4 and returns the text within the margins of each sheet, with its line breaks. */
export async function printToPdf(page) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await page.pdf({ format: 'A4' }));
  const pdf = await getDocument({ data }).promise;
  const sheets = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const texts = items
      .filter(isWithinMargins)
      .map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str));
    sheets.push(texts.join(''));
  }
  await pdf.destroy();
  return sheets;
}
