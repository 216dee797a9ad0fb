import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';

import { calendarLinksQuery } from '@/database/calendarLinks';
import { hasPersistentFailure, type LinkPurpose } from '@/domain/calendar-links/calendarLink';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Banner } from '@/ui/Banner';
import { useDateFormatter } from '@/ui/TimeProvider';

import { ReplaceLinkSheet } from './ReplaceLinkSheet';

/** Flags the first link of `purpose` that has failed for a week. */
export function FailingLinkBanner({ purpose }: { purpose: LinkPurpose }): ReactElement | null {
  const { formatDayMonth } = useDateFormatter();
  const [isReplacing, setIsReplacing] = useState(false);
  const links = useDatabaseQuery(calendarLinksQuery, purpose);
  const link = links?.find(({ status }) => hasPersistentFailure(status));
  if (!link) return null;

  return (
    <>
      <Banner
        icon={UnlinkIcon}
        tone="orange"
        title="A link has stopped working"
        message={`${link.title} last updated on ${formatDayMonth(new Date(link.status.succeededAt))}.`}
        action={{
          label: 'Replace',
          accessibilityLabel: `Replace the link to ${link.title}`,
          onPress: () => setIsReplacing(true),
        }}
      />
      {isReplacing && <ReplaceLinkSheet link={link} onClose={() => setIsReplacing(false)} />}
    </>
  );
}
