import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { CheckboxIndicator } from './Checkbox';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'accessory' | 'role'> {
  /** `radio` for one of several, `checkbox` for any number. */
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isChecked, ...rowProps }: OptionRowProps): ReactElement {
  const radioIndicator = isChecked && <Icon icon={CheckIcon} color="accent" />;
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      hasChevron={false}
      accessory={role === 'radio' ? radioIndicator : <CheckboxIndicator isChecked={isChecked} />}
    />
  );
}
