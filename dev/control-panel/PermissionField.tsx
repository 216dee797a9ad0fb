import type { ReactElement } from 'react';

import { SelectField } from './SelectField';
import type { FakePermission } from '../fakes/FakePermission';

export function PermissionField({
  label,
  service,
  onChange,
}: {
  label: string;
  service: FakePermission;
  onChange: () => void;
}): ReactElement {
  return (
    <SelectField
      label={label}
      options={['undetermined', 'granted', 'denied']}
      value={service.permissionStatus}
      onChange={(permissionStatus) => {
        Object.assign(service, { permissionStatus });
        onChange();
      }}
    />
  );
}
