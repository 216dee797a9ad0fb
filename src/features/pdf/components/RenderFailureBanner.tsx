import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { screenStyles } from '@/ui/Screen';
import { openPdf } from '@/use-cases/assets/exportAsset';

interface RenderFailureBannerProps {
  assetId: string;
  error: unknown;
  onRetry: () => void;
}

export function RenderFailureBanner({
  assetId,
  error,
  onRetry,
}: RenderFailureBannerProps): ReactElement {
  const openAction = useAction(openPdf);
  return (
    <View style={screenStyles.column}>
      <Banner
        icon={FileXIcon}
        tone="danger"
        title="A page didn’t load"
        message={`${getUserMessage(error)} Nothing you wrote is lost.`}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      <Button variant="plain" label="Open in another app" onPress={() => openAction.run(assetId)} />
    </View>
  );
}
