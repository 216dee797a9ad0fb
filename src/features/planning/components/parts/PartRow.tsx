import CheckIcon from 'lucide-react-native/icons/check';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BriefLine } from '@/domain/brief-analysis/parsing/briefLines';
import { getPartSize } from '@/domain/brief-analysis/parts/describePart';
import { CELL_SEPARATOR } from '@/domain/brief-analysis/text/sentences';
import { removeSizeNotes } from '@/domain/brief-analysis/text/sizes';
import { formatPartSize } from '@/domain/plans/plan';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { Text, useTextStyle } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface PartRowProps {
  /** A part that the student typed has only `text`. */
  line: Pick<BriefLine, 'text'> & Partial<BriefLine>;
  isSelected: boolean;
  onToggle: () => void;
}

const INDICATOR_SIZE = 22;
const LARGE_INDICATOR_SIZE = 30;
const MAX_INDENT_DEPTH = 2;
/** A longer heading is a labelled question, which reads better as body text. */
const MAX_HEADING_LENGTH = 80;

/** Grows with the text, and is centred on its first line. */
function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { lineHeight } = useTextStyle({ variant: 'body' });
  const size = useWindowLayout().isLargeText ? LARGE_INDICATOR_SIZE : INDICATOR_SIZE;
  return (
    <View style={[styles.firstLine, { height: lineHeight }]}>
      <View
        style={[
          styles.indicator,
          isSelected && styles.selectedIndicator,
          { width: size, height: size },
        ]}
      >
        <Icon
          icon={isSelected ? CheckIcon : PlusIcon}
          color={isSelected ? 'onAccent' : 'secondaryText'}
          size={size * 0.64}
        />
      </View>
    </View>
  );
}

export function PartRow({ line, isSelected, onToggle }: PartRowProps): ReactElement {
  const styles = useStyles();
  const { text, fullText = text, kind, markerText, listDepth = 0 } = line;
  const size = isSelected ? formatPartSize(getPartSize(fullText)) : '';
  const content = (size ? removeSizeNotes(text) : text).replaceAll(CELL_SEPARATOR, ' · ');
  const number = markerText && line.marker?.style !== 'bullet' ? `${markerText} ` : '';
  const isHeading = kind === 'heading' && text.length <= MAX_HEADING_LENGTH;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={number + text}
      style={[
        styles.row,
        isSelected && styles.selectedRow,
        isHeading && styles.headingRow,
        { marginLeft: Math.min(listDepth, MAX_INDENT_DEPTH) * SPACING.xl },
      ]}
      onPress={onToggle}
    >
      <SelectionIndicator isSelected={isSelected} />
      <View style={styles.labels}>
        <Text variant={isHeading ? 'headline' : 'body'}>{number + content}</Text>
        {size !== '' && (
          <Text variant="caption" weight={600} color="accent">
            {preventDetailBreaks(size)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    padding: 10,
    marginTop: 2,
    borderRadius: RADIUS.field,
  },
  selectedRow: { backgroundColor: palette.tones.accent.tint },
  headingRow: { marginTop: SPACING.sm },
  firstLine: { justifyContent: 'center' },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selectedIndicator: { borderWidth: 0, backgroundColor: palette.tones.accent.color },
  labels: { flex: 1, gap: 2 },
}));
