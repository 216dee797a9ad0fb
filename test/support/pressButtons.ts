/** Presses each named button in turn on a Playwright `page`. The topmost screen renders last. */
export async function pressButtons(page, buttonNames) {
  for (const name of buttonNames) await page.getByRole('button', { name }).last().click();
}
