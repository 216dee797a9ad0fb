import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatText';

import { ExportCaption } from './ExportCaption';
import { type ExportOptionsProps, ExportSheet } from './ExportSheet';
import { FileExportOptions } from './FileExportOptions';
import { useFileExport } from './useFileExport';

function ModuleExportOptions({ noteExport, onSent }: ExportOptionsProps): ReactElement {
  const fileExport = useFileExport(noteExport, onSent);
  return (
    <>
      <ExportCaption
        module={noteExport.module}
        detail={formatCount(noteExport.notes.length, 'note')}
      />
      <FileExportOptions {...fileExport} />
    </>
  );
}

export function ExportModuleSheet(props: { moduleId: string; onClose: () => void }): ReactElement {
  return <ExportSheet {...props} title="Export notes" Options={ModuleExportOptions} />;
}
