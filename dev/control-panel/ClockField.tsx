import { format } from 'date-fns/format';
import { type ChangeEvent, type ReactElement, useState } from 'react';

import type { PreviewControls } from '../browser/previewControls';

export function formatLocalTime(time: Date): string {
  return format(time.getTime(), "yyyy-MM-dd'T'HH:mm");
}

export function ClockField({ controls }: { controls: PreviewControls }): ReactElement {
  // While the field has focus, the running clock must not overwrite a partly typed value.
  const [draftTime, setDraftTime] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraftTime(target.value);
    if (target.validity.valid) controls.setTime(target.value);
  }

  return (
    <label>
      Clock
      <input
        type="datetime-local"
        required
        min="2000-01-01T00:00"
        max="2099-12-31T23:59"
        value={draftTime ?? formatLocalTime(controls.services.clock.getCurrentTime())}
        onFocus={({ target }) => setDraftTime(target.value)}
        onBlur={() => setDraftTime(null)}
        onChange={handleChange}
      />
    </label>
  );
}
