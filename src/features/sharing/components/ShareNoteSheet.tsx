import CopyIcon from 'lucide-react-native/icons/copy';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import LinkIcon from 'lucide-react-native/icons/link';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, useMemo } from 'react';

import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { createNoteLink } from '@/domain/share-link/noteLink';
import { describeOmittedContent } from '@/domain/share-link/omittedContent';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/showToast';

import { ExportCaption } from './ExportCaption';
import { type ExportOptionsProps, ExportSheet } from './ExportSheet';
import { FileExportOptions } from './FileExportOptions';
import { useFileExport } from './useFileExport';

function NoteShareOptions({ noteExport, onSent }: ExportOptionsProps): ReactElement {
  const { configuration, share, clipboard } = useServices();
  const [note] = noteExport.notes;
  // The link to a note of only images or a drawing would open empty.
  const hasText = useMemo(() => note && serializeMarkdown(note.body) !== '', [note]);
  const link = useMemo(
    () => note && hasText && createNoteLink(note, configuration.sharePageBaseUrl),
    [note, hasText, configuration],
  );
  const omittedContent =
    note?.omittedContent && describeOmittedContent(note.omittedContent, 'your Pad');

  const fileExport = useFileExport(noteExport, onSent);
  const sendLink = useAction((_context, url: string) => share.sendText(url), {
    onSuccess: () => onSent(),
  });
  const copyLink = useAction((_context, url: string) => clipboard.writeText(url), {
    onSuccess: () => {
      showToast({ message: 'Link copied', icon: CopyIcon });
      onSent();
    },
  });
  const pdfAction = { label: 'Send a PDF instead', onPress: () => fileExport.sendFile('pdf') };

  return (
    <>
      <ExportCaption module={noteExport.module} detail={note?.header.weekTitle} />
      {hasText && !link && (
        <Banner
          icon={UnlinkIcon}
          tone="orange"
          title="Too long for a link"
          message={'A link holds the whole note and can’t be over 8\u00a0KB.'}
          action={fileExport.pendingFormat ? undefined : pdfAction}
        />
      )}
      {link && omittedContent && (
        <Banner
          icon={ImageOffIcon}
          tone="ochre"
          title="A link can’t hold everything"
          message={`It leaves out ${omittedContent}.`}
        />
      )}
      <FileExportOptions {...fileExport}>
        {link && (
          <ListRow
            icon={LinkIcon}
            iconVariant="plain"
            hasChevron={false}
            title="Send a link"
            subtitle="Anyone with it can read this note"
            onPress={() => sendLink.run(link)}
          />
        )}
        {link && (
          <ListRow
            icon={CopyIcon}
            iconVariant="plain"
            title="Copy link"
            hasChevron={false}
            onPress={() => copyLink.run(link)}
          />
        )}
      </FileExportOptions>
    </>
  );
}

export function ShareNoteSheet({
  noteKey,
  onClose,
}: {
  noteKey: NoteKey;
  onClose: () => void;
}): ReactElement {
  return (
    <ExportSheet {...noteKey} title="Share note" Options={NoteShareOptions} onClose={onClose} />
  );
}
