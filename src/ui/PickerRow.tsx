import { type ReactElement, useState } from 'react';

import type { SelectionProps } from './ChipGroup';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface PickerRowProps<Value> extends Omit<SelectionProps<Value>, 'accessibilityLabel'> {
  title: string;
}

/** A list row that shows the selected option and opens a sheet of `options`. */
export function PickerRow<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map(({ value, label }) => (
              <OptionRow
                key={String(value)}
                role="radio"
                title={label}
                isChecked={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
