// Playwright helpers for the note pane in the browser preview.

const MIN_TABLET_WIDTH = 740;

export function getEditorFrame(page) {
  return page.frameLocator('iframe[title="Note editor"]');
}

export function getEditor(page) {
  return getEditorFrame(page).getByRole('textbox', { name: 'Note' });
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function openNote(page, moduleTitle) {
  await page.getByRole('button', { name: new RegExp(`^${moduleTitle} note`) }).click();
  await getEditorFrame(page).getByRole('heading', { name: moduleTitle }).waitFor();
}

/** A tablet opens the current note beside This Week. Its chart is the last part to load. */
export async function waitForTabletNote(page) {
  if (page.viewportSize().width < MIN_TABLET_WIDTH) return;
  await getEditor(page).locator('.chart-plot svg').first().waitFor();
}

export function getModuleReaderFrame(page) {
  return page.frameLocator('iframe[title="All notes"]');
}

export async function openModuleReader(page, moduleTitle) {
  await page.getByRole('button', { name: `All weeks of ${moduleTitle}` }).click();
  await page.getByRole('button', { name: 'Read all' }).click();
  await getModuleReaderFrame(page).locator('.note').first().waitFor();
}
