import { type ReactElement, type ReactNode, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import {
  getNextModuleColor,
  isSameModuleName,
  type ModuleErrors,
  type ModuleName,
  parseModuleName,
  validateModuleName,
} from '@/domain/modules/moduleInput';
import { FormSheet } from '@/ui/FormSheet';
import { LabeledField } from '@/ui/LabeledField';
import { TextField } from '@/ui/TextField';

import { ModuleColorPicker } from './ModuleColorPicker';

interface ModuleSheetProps {
  module: Module | 'new';
  /** The initial name of a new module. */
  suggestedName?: ModuleName;
  /** The student's modules, whose names and colors are taken. */
  modules: readonly Module[];
  /** Whether `children` hold unsaved changes. */
  hasExtraChanges?: boolean;
  onSave: (fields: Omit<Module, 'id'>) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ModuleSheet({
  module,
  suggestedName,
  modules,
  hasExtraChanges = false,
  onSave,
  onClose,
  children,
}: ModuleSheetProps): ReactElement {
  const [initialFields] = useState(() =>
    module === 'new'
      ? {
          title: suggestedName?.title ?? '',
          code: suggestedName?.code ?? '',
          color: getNextModuleColor(modules),
        }
      : { title: module.title, code: module.code ?? '', color: module.color },
  );
  const [fields, setFields] = useState(initialFields);
  const [errors, setErrors] = useState<ModuleErrors>({});

  function changeFields(changes: Partial<typeof fields>): void {
    setFields({ ...fields, ...changes });
    setErrors({});
  }

  function submitForm(): void {
    // A timetable can give two modules the same name, which must not prevent other edits.
    const otherModules = modules.filter(
      (other) => module === 'new' || !isSameModuleName(other, module),
    );
    const nextErrors = validateModuleName(fields, otherModules);
    setErrors(nextErrors);
    if (Object.keys(nextErrors).length === 0)
      onSave({ ...parseModuleName(fields), color: fields.color });
  }

  return (
    <FormSheet
      title={module === 'new' ? 'New module' : 'Edit module'}
      primaryAction={{ label: 'Save', onPress: submitForm }}
      hasUnsavedChanges={fields !== initialFields || hasExtraChanges}
      onClose={onClose}
    >
      <TextField
        label="Module name"
        value={fields.title}
        errorMessage={errors.title}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(title) => changeFields({ title })}
      />
      <TextField
        label="Code (optional)"
        value={fields.code}
        errorMessage={errors.code}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(code) => changeFields({ code })}
      />
      <LabeledField label="Colour">
        <ModuleColorPicker
          selectedColor={fields.color}
          onSelect={(color) => changeFields({ color })}
        />
      </LabeledField>
      {children}
    </FormSheet>
  );
}
