import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { name, licenseId, text } = route.params;
  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title={name} overline={licenseId} />
      <Card>
        <Text variant="detail" selectable>
          {text}
        </Text>
      </Card>
    </ScrollScreen>
  );
}
