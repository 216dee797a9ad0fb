import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatWeekTitle } from '@/domain/calendar/week';
import { getModuleShortName } from '@/domain/modules/module';
import { isSameNoteKey } from '@/domain/notes/note';
import type { SnippetPart } from '@/domain/search/snippet';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { getScaledFont } from '@/theme/typography';
import { Card } from '@/ui/Card';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useSelectedRowStyle } from '@/ui/useSelectedRowStyle';
import { useWordFit } from '@/ui/useWordFit';
import type { NoteSearchResult } from '@/use-cases/search/searchNotes';

function joinSnippet(snippet: readonly SnippetPart[]): string {
  return snippet.map(({ text }) => text).join('');
}

/** `Text` fits only a plain string, so the parts are fitted together here. */
function SnippetText({ snippet }: { snippet: readonly SnippetPart[] }): ReactElement {
  const styles = useStyles();
  const font = getScaledFont('section', useTheme());
  const { fontSize, onLayout } = useWordFit(joinSnippet(snippet), font);
  return (
    <Text variant="section" onLayout={onLayout}>
      {snippet.map(({ text, isMatch }, index) => (
        <Text
          key={index}
          variant="section"
          weight={isMatch ? 600 : 400}
          style={[{ fontSize }, isMatch && styles.match]}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}

export function NoteResultCard({
  result: { snippet, matchText, matchOffset, pdfPage, ...noteKey },
}: {
  /** Without `matchText`, the note opens at its top. */
  result: Partial<NoteSearchResult> & Pick<NoteSearchResult, 'moduleId' | 'weekId' | 'snippet'>;
}): ReactElement | null {
  const styles = useStyles();
  const { openNote, openNoteKey } = useNoteNavigation();
  const isOpen = !pdfPage && isSameNoteKey(noteKey, openNoteKey);
  const selectedStyle = useSelectedRowStyle(isOpen);
  const { formatDayMonthYear } = useDateFormatter();
  const module = useModules().find(({ id }) => id === noteKey.moduleId);
  const week = useWeeks().find(({ id }) => id === noteKey.weekId);
  if (!module || !week) return null;

  // Every vacation week has the same label, so it also needs its date.
  const weekTitle = joinDetails([
    formatWeekTitle(week),
    week.termId === null && formatDayMonthYear(parseCalendarDate(week.startDate)),
  ]);
  const pageTitle = pdfPage && joinDetails([pdfPage.fileName, `Page ${pdfPage.pageIndex + 1}`]);

  function openAtMatch(): void {
    Keyboard.dismiss();
    if (pdfPage) openNote(noteKey, { pdf: { ...pdfPage, findText: matchText } });
    else openNote(noteKey, { findText: matchText, findOffset: matchOffset });
  }

  return (
    <Touchable
      accessibilityLabel={joinDetails([module.title, weekTitle, pageTitle, joinSnippet(snippet)])}
      aria-selected={isOpen}
      onPress={openAtMatch}
    >
      <Card style={[styles.card, selectedStyle]}>
        <View style={styles.header}>
          <Tag label={getModuleShortName(module)} tone={module.color} />
          <Text variant="caption" color="secondaryText">
            {weekTitle}
          </Text>
        </View>
        {pdfPage && <Text variant="section">{pageTitle}</Text>}
        <SnippetText snippet={snippet} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  match: { backgroundColor: palette.highlights.yellow },
}));
