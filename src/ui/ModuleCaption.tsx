import type { ReactElement } from 'react';

import { getModuleShortName, type Module } from '@/domain/modules/module';

import { Text } from './Text';

interface ModuleCaptionProps {
  module: Omit<Module, 'id'> | null | undefined;
  detail?: string;
}

/** "LAW204 · Reading", with the module's name in its colour. */
export function ModuleCaption({ module, detail }: ModuleCaptionProps): ReactElement {
  return (
    <Text variant="caption" color="secondaryText">
      {module && (
        <Text variant="caption" weight={600} color={module.color}>
          {getModuleShortName(module)}
        </Text>
      )}
      {module && detail ? ' · ' : ''}
      {detail}
    </Text>
  );
}
