import type { ReactElement, ReactNode } from 'react';

import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  /** Only a destructive item has a colour. */
  tone?: 'danger';
  accessory?: ReactNode;
  /** Called after the sheet's `onClose`, so it can open another sheet. */
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            iconVariant="plain"
            titleColor={item.tone}
            hasChevron={false}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
