import InboxIcon from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatText';
import { Banner } from '@/ui/Banner';

import { usePendingShares } from '../hooks/usePendingShares';

export function PendingSharesBanner(): ReactElement | null {
  const { shares, setIsChooserOpen } = usePendingShares();
  if (shares.length === 0) return null;
  return (
    <Banner
      icon={InboxIcon}
      title={`${formatCount(shares.length, 'shared item')} waiting`}
      action={{ label: 'Choose a module', onPress: () => setIsChooserOpen(true) }}
    />
  );
}
