import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface DisclosureRowProps {
  title: string;
  /** Describes the hidden content, so it is shown only while the row is collapsed. */
  summary: string;
  value: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** A list row that shows or hides the content after it. */
export function DisclosureRow({
  summary,
  isExpanded,
  ...rowProps
}: DisclosureRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={isExpanded ? 'accent' : undefined}
      subtitle={isExpanded ? undefined : summary}
      aria-expanded={isExpanded}
      accessory={
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="secondaryText" size={18} />
      }
    />
  );
}
