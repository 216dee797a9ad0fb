import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

export function ExternalLinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const { run } = useAction(({ services }) => services.linking.openUrl(url));
  const accessory = <Icon icon={ArrowUpRightIcon} color="secondaryText" size={18} />;
  return <ListRow role="link" title={title} accessory={accessory} onPress={run} />;
}
