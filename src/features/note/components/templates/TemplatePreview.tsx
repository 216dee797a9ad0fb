import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteTemplate } from '@/domain/templates/template';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';

export function TemplatePreview({ template }: { template: NoteTemplate }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {template.sections.map(([heading, prompt]) => (
        <View key={heading}>
          <Text variant="headline" weight={700}>
            {heading}
          </Text>
          <Text color="secondaryText">{prompt}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: palette.surface,
    borderRadius: RADIUS.card,
  },
}));
