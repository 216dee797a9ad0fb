import { AxeBuilder } from '@axe-core/playwright';

import { getDefaultAppearance } from '@/theme/noteAppearance';

import {
  ATTACHMENT_NODE,
  buildNodes,
  expect,
  IMAGE_NODE,
  TABLE_MARKDOWN,
  test,
} from './editorFixture';

test.describe('find', () => {
  test('highlights matches in any case or accent', async ({ editor }) => {
    await editor.openDocument('Café, CAFE or coffee');

    await editor.sendMessage({ type: 'find', text: 'cafe', offset: 0 });

    await expect(editor.note.locator('.find-match')).toHaveText(['Café', 'CAFE']);
  });

  test('wraps from the first match to the last', async ({ editor }) => {
    await editor.openDocument('tax tax tax', { findText: 'tax' });

    await editor.sendMessage({ type: 'findPrevious' });

    expect(await editor.waitForMessage('findResult')).toEqual({ matchCount: 3, activeIndex: 2 });
  });

  test('counts a match that the student types', async ({ editor }) => {
    await editor.openDocument('tax', { findText: 'tax' });

    await editor.typeText(' tax');

    expect(await editor.waitForMessage('findResult')).toEqual({ matchCount: 2, activeIndex: 0 });
  });

  test('opens a long note at the match', async ({ editor, page }) => {
    const filler = `${'Some filler text. '.repeat(20)}\n\n`.repeat(200);

    await editor.openDocument(`${filler}Monopsony\n\n${filler}`, {
      findText: 'monopsony',
      shouldFocus: false,
    });

    await expect(page.getByText('Monopsony')).toBeInViewport();
  });
});

test.describe('self-test', () => {
  const MARKDOWN = '## Demand\n\nSlopes down\n\n## Supply\n\nSlopes up\n\n## Unused';
  const OPTIONS = { isSelfTestEnabled: true, shouldFocus: false };

  test('hides the text under each heading', async ({ editor }) => {
    await editor.openDocument(MARKDOWN, OPTIONS);

    await expect(editor.note.locator('p:visible')).toHaveCount(0);
  });

  test('opens a long note at the given heading', async ({ editor, page }) => {
    const filler = '## Demand\n\nSlopes down\n\n'.repeat(20);

    await editor.openDocument(`${filler}${MARKDOWN}`, { ...OPTIONS, headingText: 'Supply' });

    await expect(page.getByRole('heading', { name: 'Supply' })).toBeInViewport();
  });

  test('reveals only the tapped section', async ({ editor, page }) => {
    await editor.openDocument(MARKDOWN, OPTIONS);

    await page.getByRole('button', { name: 'Tap to check Supply' }).click();

    await expect(editor.note.locator('p:visible')).toHaveText(['Slopes up']);
  });

  test('reports progress over the sections that have text', async ({ editor, page }) => {
    await editor.openDocument(MARKDOWN, OPTIONS);

    await page.getByRole('button', { name: 'Tap to check Demand' }).click();

    expect(await editor.waitForMessage('selfTestProgress')).toEqual({
      revealedCount: 1,
      sectionCount: 2,
    });
  });

  test('keeps the given heading in view when it ends', async ({ editor, page }) => {
    const filler = 'Introduction\n\n'.repeat(60);
    await editor.openDocument(`${filler}${MARKDOWN}`, { ...OPTIONS, headingText: 'Supply' });

    await editor.sendMessage({ type: 'setSelfTest', isEnabled: false });

    await expect(page.getByText('Slopes up')).toBeInViewport();
  });

  test('hides a note that has no headings', async ({ editor, page }) => {
    await editor.openDocument('Slopes down', OPTIONS);

    await expect(page.getByText('Slopes down')).toBeHidden();
  });

  test('ignores typing', async ({ editor, page }) => {
    await editor.openDocument(MARKDOWN, OPTIONS);
    await page.getByRole('heading', { name: 'Demand' }).click();

    await editor.typeText('x');

    expect(await editor.getMessages('change')).toEqual([]);
  });

  test('shows the whole note when it ends', async ({ editor }) => {
    await editor.openDocument(MARKDOWN, OPTIONS);

    await editor.sendMessage({ type: 'setSelfTest', isEnabled: false });

    await expect(editor.note.locator('p:visible')).toHaveText(['Slopes down', 'Slopes up']);
  });
});

test.describe('accessibility', () => {
  const CONTENT = [
    '## Ideas\n\n**Bold**, <mark>key</mark>, `code`, [link](https://example.com) and $x^2$',
    '> Quote\n\n- [x] Done\n- [ ] Open\n\n$$\\frac{a}{b}$$',
    `${'|Heading'.repeat(10)}|\n${'|-'.repeat(10)}|\n${'|1'.repeat(10)}|`,
    { ...buildNodes(TABLE_MARKDOWN)[0], attrs: { chartType: 'bar' } },
    IMAGE_NODE,
    ATTACHMENT_NODE,
    { type: 'paragraph', attrs: { prompt: 'What is unclear?' } },
  ];
  const MODES = {
    light: { findText: 'o' },
    dark: { findText: 'o', appearance: getDefaultAppearance('dark') },
    'self-test': { isSelfTestEnabled: true },
  };

  for (const [mode, options] of Object.entries(MODES)) {
    test(`has no axe violation in ${mode} mode`, async ({ editor, page }) => {
      await editor.openDocument(CONTENT, options);
      await editor.answerResourceRequests();

      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations).toEqual([]);
    });
  }
});
