import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import HashIcon from 'lucide-react-native/icons/hash';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { TaskProgress } from '@/ui/TaskProgress';

import { EmbedRenderer } from './EmbedRenderer';
import type { FileExport } from './useFileExport';

const FORMAT_OPTIONS = [
  {
    format: 'pdf',
    title: 'PDF',
    subtitle: 'With pictures, charts and maths',
    icon: FileTextIcon,
  },
  {
    format: 'markdown',
    title: 'Markdown',
    subtitle: 'Text and pictures for other apps',
    icon: HashIcon,
  },
] as const;

interface FileExportOptionsProps extends FileExport {
  /** Rows shown above the file formats. */
  children?: ReactNode;
}

export function FileExportOptions({
  sendFile,
  cancelExport,
  pendingFormat,
  progressFraction,
  errorMessage,
  embedJob,
  children,
}: FileExportOptionsProps): ReactElement {
  return (
    <>
      {errorMessage !== null && (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          title="The file wasn’t sent"
          message={errorMessage}
        />
      )}
      <ListGroup>
        {children}
        {FORMAT_OPTIONS.map(({ format, ...rowProps }) =>
          format === pendingFormat ? (
            <TaskProgress
              key={format}
              label={`Preparing ${rowProps.title}…`}
              fraction={progressFraction}
              onCancel={cancelExport}
            />
          ) : (
            <ListRow
              key={format}
              {...rowProps}
              iconVariant="plain"
              hasChevron={false}
              disabled={pendingFormat !== null}
              onPress={() => sendFile(format)}
            />
          ),
        )}
      </ListGroup>
      {embedJob && <EmbedRenderer {...embedJob} />}
    </>
  );
}
