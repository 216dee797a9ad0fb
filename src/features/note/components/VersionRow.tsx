import type { ReactElement } from 'react';

import type { NoteVersion } from '@/domain/notes/noteVersion';
import { formatCount } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';
import { useDateFormatter } from '@/ui/TimeProvider';

interface VersionRowProps {
  version: NoteVersion;
  previousVersion: NoteVersion | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

interface VersionChange {
  label: string;
  tone: ToneName;
}

function describeChange({ version, previousVersion, isCurrent }: VersionRowProps): VersionChange {
  if (isCurrent) return { label: 'Current', tone: 'accent' };
  if (!previousVersion) return { label: 'Oldest', tone: 'slate' };
  const addedWordCount = version.wordCount - previousVersion.wordCount;
  const difference = formatCount(Math.abs(addedWordCount), 'word');
  if (addedWordCount > 0) return { label: `+${difference}`, tone: 'green' };
  if (addedWordCount < 0) return { label: `−${difference}`, tone: 'danger' };
  return { label: 'Edited', tone: 'slate' };
}

export function VersionRow(props: VersionRowProps): ReactElement {
  const { version, isSelected, onPress } = props;
  const time = useDateFormatter().formatTime(version.savedAt);
  const wordCountLabel = formatCount(version.wordCount, 'word');
  const change = describeChange(props);

  return (
    <ListRow
      accessibilityLabel={`Version from ${time}, ${wordCountLabel}, ${change.label}`}
      title={time}
      subtitle={wordCountLabel}
      accessory={<Tag {...change} />}
      hasChevron
      isGuarded
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
