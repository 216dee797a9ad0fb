import CalendarIcon from 'lucide-react-native/icons/calendar';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/ui/MenuSheet';

export type SeriesScope = 'one' | 'later';

interface SeriesScopeSheetProps {
  operation: 'edit' | 'delete';
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

export function SeriesScopeSheet({
  operation,
  onSelect,
  onClose,
}: SeriesScopeSheetProps): ReactElement {
  const tone = operation === 'delete' ? 'danger' : undefined;
  return (
    <MenuSheet
      title={operation === 'delete' ? 'Delete which?' : 'Change which?'}
      items={[
        { title: 'Only this one', icon: CalendarIcon, tone, onPress: () => onSelect('one') },
        {
          title: 'This and all later ones',
          icon: RepeatIcon,
          tone,
          onPress: () => onSelect('later'),
        },
      ]}
      onClose={onClose}
    />
  );
}
