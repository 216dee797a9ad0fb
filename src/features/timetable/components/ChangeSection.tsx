import type { ReactElement, ReactNode } from 'react';

import type { Selectable, TimetableChanges } from '@/domain/setup/timetableOffer';
import { ListGroup } from '@/ui/ListGroup';
import type { ListRowProps } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Section } from '@/ui/Section';

export interface ChangeSectionsProps {
  changes: TimetableChanges;
  onToggle: (item: Selectable<unknown>) => void;
}

export type ChangeRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'>;

interface ChangeSectionProps<Item> extends Pick<ChangeSectionsProps, 'onToggle'> {
  title: string;
  items: readonly Item[];
  getRowProps: (item: Item) => ChangeRowProps;
  /** Shown below the rows, in the same card. */
  children?: ReactNode;
}

/** One checkbox for each of `items`. It renders nothing if there are none. */
export function ChangeSection<Item extends Selectable<unknown>>({
  title,
  items,
  getRowProps,
  onToggle,
  children,
}: ChangeSectionProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {items.map((item) => (
          <OptionRow
            key={item.id}
            role="checkbox"
            {...getRowProps(item)}
            isChecked={item.isSelected}
            onPress={() => onToggle(item)}
          />
        ))}
        {children}
      </ListGroup>
    </Section>
  );
}
