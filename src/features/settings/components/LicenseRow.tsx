import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import type { License } from '../hooks/useLicenses';

export function LicenseRow({ license }: { license: License }): ReactElement {
  const { navigateTo } = useAppNavigation();
  return (
    <ListRow
      title={license.name}
      value={license.licenseId}
      onPress={() => navigateTo('License', license)}
    />
  );
}
