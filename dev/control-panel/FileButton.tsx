import type { ChangeEvent, ReactElement } from 'react';

interface FileButtonProps {
  label: string;
  accept?: string;
  onSelect: (files: File[]) => void;
}

export function FileButton({ label, accept, onSelect }: FileButtonProps): ReactElement {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    onSelect([...(target.files ?? [])]);
    // Without the reset, selecting the same file again fires no event.
    target.value = '';
  }

  return (
    <label className="file-button">
      {label}
      <input type="file" multiple accept={accept} onChange={handleChange} />
    </label>
  );
}
