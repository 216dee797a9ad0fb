import type { ReactElement } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<const Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
