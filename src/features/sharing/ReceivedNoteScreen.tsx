import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, useMemo } from 'react';

import { type LinkedNote, parseNoteLink } from '@/domain/share-link/noteLink';
import { getUserMessage } from '@/domain/UserFacingError';
import { EmptyState } from '@/ui/EmptyState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

import { ReceivedNote } from './components/ReceivedNote';
import { usePendingLinkRemoval } from './hooks/usePendingLinkRemoval';

function tryParseNoteLink(url: string): { note: LinkedNote } | { errorMessage: string } {
  try {
    return { note: parseNoteLink(url) };
  } catch (error) {
    return { errorMessage: getUserMessage(error) };
  }
}

export function ReceivedNoteScreen({ route }: ScreenProps<'ReceivedNote'>): ReactElement {
  const { url } = route.params;
  const { goBack } = useAppNavigation();
  const result = useMemo(() => tryParseNoteLink(url), [url]);
  usePendingLinkRemoval(url);

  if ('note' in result) return <ReceivedNote key={url} note={result.note} />;
  return (
    <ScrollScreen topBar={<TopBar />}>
      <EmptyState
        errorIcon={UnlinkIcon}
        title="This note can’t be opened"
        message={result.errorMessage}
        action={{ label: 'Close', onPress: goBack }}
      />
    </ScrollScreen>
  );
}
