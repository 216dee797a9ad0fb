import { expect, formatMarkdown, test } from './editorFixture';

const TOGGLE_NUMBERS = { type: 'toggleList', listType: 'orderedList' };

for (const [name, markdown, commands, expected] of [
  [
    'numbering a paragraph keeps the numbers of the list below',
    '1. Demand\n\nSurplus\n\n7. Tax',
    [TOGGLE_NUMBERS],
    '1. Demand\n2. Surplus\n7. Tax',
  ],
  [
    'one undo reverts numbering a paragraph between two lists',
    '1. Demand\n\nSurplus\n\n7. Tax',
    [TOGGLE_NUMBERS, { type: 'undo' }],
    '1. Demand\n\nSurplus\n\n7. Tax',
  ],
  [
    'numbering an item again rejoins its list',
    '5. Demand\n6. Surplus\n7. Tax',
    [TOGGLE_NUMBERS, TOGGLE_NUMBERS],
    '5. Demand\n6. Surplus\n7. Tax',
  ],
]) {
  test(name, async ({ editor }) => {
    await editor.openDocument(markdown);
    await editor.moveCaretAfter('Surplus');

    for (const command of commands) await editor.runCommand(command);

    expect(await editor.getMarkdown()).toBe(formatMarkdown(expected));
  });
}
