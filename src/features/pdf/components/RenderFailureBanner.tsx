import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '@/domain/UserFacingError';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { screenStyles } from '@/ui/Screen';

interface RenderFailureBannerProps {
  error: unknown;
  onRetry: () => void;
}

export function RenderFailureBanner({ error, onRetry }: RenderFailureBannerProps): ReactElement {
  return (
    <View style={[screenStyles.column, { paddingBottom: SPACING.sm }]}>
      <Banner
        icon={FileXIcon}
        tone="danger"
        title="A page didn’t load"
        message={`${getUserMessage(error)} Nothing you wrote is lost.`}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
