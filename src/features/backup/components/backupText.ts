import type { BackupContents } from '@/domain/backup/backupFormat';
import type { IncompleteStatus } from '@/domain/backup/cloudBackup';
import type { Omissions } from '@/domain/backup/omissions';
import { formatByteCount } from '@/domain/text/fileText';
import { formatCount, formatList, preventDetailBreaks } from '@/domain/text/formatText';

/** Returns, for example, "12 notes and 1 to-do". */
export function summarizeContents({ noteCount, todoCount }: BackupContents): string {
  // U+2060 prevents a line break after the hyphen.
  const counts = [formatCount(noteCount, 'note'), formatCount(todoCount, 'to-\u2060do')];
  return formatList(counts.map(preventDetailBreaks));
}

/** Returns, for example, "2 drawings and 1 PDF". */
export function summarizeOmissions({ drawingCount, imageCount, pdfCount }: Omissions): string {
  const counts = Object.entries({ drawing: drawingCount, picture: imageCount, PDF: pdfCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return formatList(counts);
}

export function describeCloudBackupProblem(status: IncompleteStatus): {
  title: string;
  message: string;
} {
  if (status.state === 'failed') {
    return { title: 'Google backup is out of date', message: status.userMessage };
  }
  return {
    title: `${formatByteCount(status.omissions.byteCount)} doesn’t fit in Google backup`,
    message: `Android allows 25 MB for each app, which leaves out ${summarizeOmissions(status.omissions)}. All your text is included.`,
  };
}
