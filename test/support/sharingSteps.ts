import { pressButtons } from './pressButtons';

export async function openShareSheet(page) {
  await pressButtons(page, ['Microeconomics note', /^More$/, /^Share$/]);
  await page.getByText('Share note').waitFor();
}

/** Waits for the app to print, and returns the HTML that a phone would turn into a PDF. */
export async function getPrintedHtml(page) {
  const html = await page.waitForFunction(() => window.preview.services.printer.printedHtml[0]);
  return html.jsonValue();
}
