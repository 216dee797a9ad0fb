import type { ReactElement, ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface ResultRowProps extends ListRowProps {
  /** The plain text of `children`. It is spoken, and shown below the title when text is large. */
  value: string;
  subtitle?: string;
  children: ReactNode;
}

/** A list row that ends with a styled value. */
export function ResultRow({ value, children, ...rowProps }: ResultRowProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const label = [rowProps.title, rowProps.subtitle, value].filter(Boolean).join(', ');
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={label}
      value={isLargeText ? value : undefined}
      accessory={!isLargeText && children}
    />
  );
}
