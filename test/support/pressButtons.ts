// Playwright steps. A name is a regular expression or a string.

/** Presses the topmost button whose name contains `name`. The topmost screen renders last. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export async function pressButtons(page, buttonNames) {
  for (const name of buttonNames) await pressButton(page, name);
}

/** Each string must match a button's whole name. */
export async function pressExactButtons(page, ...buttonNames) {
  for (const name of buttonNames) await page.getByRole('button', { name, exact: true }).click();
}
