import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DownloadedLink, LinkPurpose } from '@/domain/calendar-links/calendarLink';
import { CalendarLinkError, LINK_FAILURE_TEXTS } from '@/domain/calendar-links/linkFailure';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { Footnote } from '@/ui/Footnote';
import { FormSheet } from '@/ui/FormSheet';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import type { AppContext } from '@/use-cases/AppContext';
import { downloadCalendarLink } from '@/use-cases/calendar-links/downloadCalendarLink';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';

const PURPOSE_TEXTS: Record<LinkPurpose, { title: string; instruction: string }> = {
  timetable: {
    title: 'Timetable link',
    instruction: 'On your university’s timetable site, copy the “Subscribe” or “iCal” link.',
  },
  deadlines: {
    title: 'Deadlines link',
    instruction: 'In your course site’s calendar, copy the “Calendar feed” or “Export” link.',
  },
};

interface CalendarLinkSheetProps {
  purpose: LinkPurpose;
  /** A link from another app, which fills the field. */
  sharedUrl?: string;
  /** Receives a valid download. The sheet shows a rejection, and otherwise closes. */
  onSubmit: (context: AppContext, link: DownloadedLink, task: TaskOptions) => unknown;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

function describeError(error: Error): { title: string; advice: string } {
  if (error instanceof CalendarLinkError) return LINK_FAILURE_TEXTS[error.failure];
  return { title: 'Couldn’t add the link', advice: getUserMessage(error) };
}

export function CalendarLinkSheet({
  purpose,
  sharedUrl,
  onSubmit,
  onClose,
  children,
}: CalendarLinkSheetProps): ReactElement {
  const [text, setText] = useState(sharedUrl ?? '');
  const [error, setError] = useState<Error | null>(null);

  const submit = useCancellableAction(
    async (context, task, pastedText: string) => {
      setError(null);
      const link = await downloadCalendarLink(context, pastedText, task);
      await onSubmit(context, link, { signal: task.signal });
      onClose();
    },
    { onError: setError },
  );
  const paste = useAction(({ services }) => services.clipboard.readText(), {
    onSuccess(pastedText) {
      setText(pastedText.trim());
      submit.run(pastedText);
    },
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  const { title, instruction } = PURPOSE_TEXTS[purpose];
  const problem = error && describeError(error);
  const hasText = text.trim() !== '';
  const pasteAction = { label: 'Paste', onPress: paste.run };
  const secondaryAction = submit.isPending
    ? { label: 'Cancel', onPress: submit.cancel }
    : pasteAction;
  const submitAction = {
    label: submit.isPending ? 'Downloading…' : 'Add link',
    isLoading: submit.isPending,
    onPress: () => submit.run(text),
  };

  return (
    <FormSheet
      title={title}
      action={hasText ? secondaryAction : undefined}
      primaryAction={hasText ? submitAction : pasteAction}
      hasUnsavedChanges={hasText && !error && text !== sharedUrl}
      onClose={onClose}
    >
      <Text variant="detail" color="secondaryText" style={styles.instruction}>
        {sharedUrl ? 'Add the calendar that you shared?' : instruction}
      </Text>
      {children}
      <TextField
        label="Calendar link"
        placeholder="https://…"
        value={text}
        editable={!submit.isPending}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={() => submit.run(text)}
      />
      {submit.progressFraction !== null && (
        <ProgressBar accessibilityLabel="Reading the calendar" fraction={submit.progressFraction} />
      )}
      {problem && (
        <Banner icon={UnlinkIcon} tone="danger" title={problem.title} message={problem.advice} />
      )}
      <Footnote>
        Your device downloads the calendar straight from this link and keeps a copy for offline use.
      </Footnote>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: SPACING.xs },
});
