import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { PreviewText } from '@/ui/PreviewText';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const MAX_UNCOLLAPSED_LENGTH = 100;

/** The brief's sub-points for a step. Long ones show their first line until they are pressed. */
export function StepDetails({ details }: { details: readonly string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = details.map((detail) => (details.length > 1 ? `• ${detail}` : detail)).join('\n');
  const content = (
    <Text variant="detail" color="secondaryText">
      {text}
    </Text>
  );
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return content;

  return (
    <Touchable
      accessibilityLabel={text}
      aria-expanded={isExpanded}
      style={styles.button}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded ? (
        content
      ) : (
        <PreviewText
          text={details.join(' ')}
          lineCount={1}
          variant="detail"
          color="secondaryText"
        />
      )}
      <Text variant="caption" weight={600} color="accent">
        {isExpanded ? 'Show less' : 'Show details'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs } });
