import type { ReactElement } from 'react';

import type { NoteVersion } from '@/domain/notes/noteVersion';
import { formatCount } from '@/domain/text/formatText';
import { ListRow } from '@/ui/ListRow';
import { useDateFormatter } from '@/ui/TimeProvider';

interface VersionRowProps {
  version: NoteVersion;
  previousVersion: NoteVersion | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function describeChange({ version, previousVersion, isCurrent }: VersionRowProps): string {
  if (isCurrent) return 'Current';
  if (!previousVersion) return 'Oldest';
  const addedWordCount = version.wordCount - previousVersion.wordCount;
  if (addedWordCount === 0) return 'Edited';
  return `${addedWordCount > 0 ? '+' : '−'}${formatCount(Math.abs(addedWordCount), 'word')}`;
}

export function VersionRow(props: VersionRowProps): ReactElement {
  const { version, isSelected, onPress } = props;
  const time = useDateFormatter().formatTime(version.savedAt);
  const wordCountLabel = formatCount(version.wordCount, 'word');
  const changeLabel = describeChange(props);

  return (
    <ListRow
      accessibilityLabel={`Version from ${time}, ${wordCountLabel}, ${changeLabel}`}
      title={time}
      subtitle={wordCountLabel}
      value={changeLabel}
      isGuarded
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
