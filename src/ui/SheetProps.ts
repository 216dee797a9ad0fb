import type { ReactNode } from 'react';

import type { ButtonAction } from './Section';

interface PrimaryAction extends ButtonAction {
  tone?: 'accent' | 'danger';
  isLoading?: boolean;
}

export interface SheetProps {
  title: string;
  /** Omits the header where it has no control, which leaves more room above the keyboard. */
  isTitleHidden?: boolean;
  /** A secondary action beside the title, such as "Today". */
  action?: ButtonAction;
  /** Save or its equivalent. It stays below the content and above the keyboard. */
  primaryAction?: PrimaryAction;
  /** Set to false when `onClose` may leave the sheet mounted. */
  canSwipeToClose?: boolean;
  onClose: () => void;
  children: ReactNode;
}
