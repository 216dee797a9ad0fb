import { screen, waitFor } from '@testing-library/react-native';

import { buildChart } from '@/domain/chart/buildChart';
import { getChartSource } from '@/domain/document/getChartSource';
import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { renderAppWithEditor } from '@test/support/renderAppWithEditor';

describe('acceptance check 4: a 3-column table becomes a bar chart', () => {
  it('takes the axis titles from the column headings', async () => {
    const { editor, user, openNote, pressButtons } = await renderAppWithEditor({
      scenario: async (context) => {
        await seedTimetable(context);
        await seedNote(
          context,
          'ECON201',
          CURRENT_WEEK_DATE,
          '| Price | Coffee | Tea |\n|-|-|-|\n| £2 | 90 | 70 |\n| £3 | 72 | 62 |',
        );
      },
    });
    await openNote('Microeconomics');
    editor.page.setSelection({ isFocused: true, table: { chartType: null } });

    await pressButtons('Chart');
    await user.press(screen.getByRole('radio', { name: 'Bar' }));

    const [table] = editor.page.body.content;
    expect(buildChart(getChartSource(table))).toMatchObject({
      type: 'bar',
      xTitle: 'Price',
      yTitle: 'Coffee, Tea',
    });
  });
});

describe('acceptance check 7: restoring the first of three versions', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithEditor({ scenario: seedTimetable });
    for (const text of ['First', 'Second', 'Third']) {
      await app.openNote('Cognition');
      app.editor.page.typeParagraph(text);
      await app.pressButtons('Back');
    }
    await app.openNote('Cognition');

    await app.pressButtons('History', /^Version from .*Oldest/, 'Restore this version');
    await screen.findByText('Version restored');
  });

  it('shows the body of that version', async () => {
    await waitFor(() => expect(app.editor.page.text).toBe('First'));
  });

  it('adds a fourth version', async () => {
    await app.pressButtons('History');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Version from/ })).toHaveLength(4),
    );
  });
});

it('opens the note under a divider from the details of today’s later class', async () => {
  const { editor, pressButtons } = await renderAppWithEditor({
    scenario: async (context) => {
      await seedTimetable(context);
      await seedNote(context, 'STAT210', CURRENT_WEEK_DATE, 'Monday’s lecture');
    },
  });
  await waitFor(() => expect(editor.page).toBeDefined());

  await pressButtons(/^14:00 · Statistics/, 'Open note');

  await waitFor(() =>
    expect(editor.page.receivedMessages.find(({ type }) => type === 'open')).toMatchObject({
      shouldFocus: true,
      classDivider: { label: 'Lab · Wed 3 Feb, 14:00' },
    }),
  );
});
