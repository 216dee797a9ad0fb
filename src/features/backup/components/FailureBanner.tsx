import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/ui/Banner';

import type { ProgressAction } from '../hooks/useProgressAction';

export function FailureBanner({
  title,
  action,
}: {
  title: string;
  action: Pick<ProgressAction, 'errorMessage'>;
}): ReactElement | null {
  if (action.errorMessage === null) return null;
  const message = `${action.errorMessage} Your notes haven’t changed.`;
  return <Banner icon={CircleAlertIcon} tone="danger" title={title} message={message} />;
}
