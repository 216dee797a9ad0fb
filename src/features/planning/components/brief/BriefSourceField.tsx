import FileTextIcon from 'lucide-react-native/icons/file-text';
import FileXIcon from 'lucide-react-native/icons/file-x';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BriefSource } from '@/domain/brief-analysis/briefForm';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { type BriefFile, pickBriefFile } from '@/use-cases/planning/pickBriefFile';

import { BriefReader } from './BriefReader';

interface BriefSourceFieldProps {
  source: BriefSource;
  errorMessage: string | undefined;
  onChange: (source: BriefSource) => void;
}

type FileState =
  | { status: 'idle' | 'pasting' }
  | { status: 'reading'; file: BriefFile }
  | { status: 'failed'; error: Error };

/** Takes the brief as a file or as pasted text. */
export function BriefSourceField({
  source,
  errorMessage,
  onChange,
}: BriefSourceFieldProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const [fileState, setFileState] = useState<FileState>({ status: 'idle' });
  const showError = (error: Error): void => setFileState({ status: 'failed', error });
  const pickFile = useAction(pickBriefFile, {
    onSuccess: (file) => setFileState(file ? { status: 'reading', file } : { status: 'idle' }),
    onError: showError,
  });

  function attachText(fileName: string, text: string): void {
    setFileState({ status: 'idle' });
    onChange({ ...source, attachment: { fileName, text } });
  }

  if (fileState.status === 'reading') {
    return (
      <BriefReader
        file={fileState.file}
        onExtract={(text) => attachText(fileState.file.fileName, text)}
        onError={showError}
        onCancel={() => setFileState({ status: 'idle' })}
      />
    );
  }

  if (source.attachment) {
    return (
      <ListGroup>
        <ListRow
          icon={FileTextIcon}
          tone="green"
          title={source.attachment.fileName}
          subtitle="Ready to plan"
          accessory={
            <IconButton
              variant="plain"
              icon={XIcon}
              color="secondaryText"
              accessibilityLabel="Remove file"
              onPress={() => onChange({ ...source, attachment: null })}
            />
          }
        />
      </ListGroup>
    );
  }

  const isPasting = fileState.status === 'pasting';
  return (
    <>
      {fileState.status === 'failed' && (
        <Banner
          icon={FileXIcon}
          tone="danger"
          title="Couldn’t read that file"
          message={getUserMessage(fileState.error)}
          action={{ label: 'Paste the text', onPress: () => setFileState({ status: 'pasting' }) }}
        />
      )}
      <ListGroup>
        <ListRow
          icon={PaperclipIcon}
          title="Attach the brief"
          subtitle="PDF or Word file"
          disabled={pickFile.isPending}
          onPress={pickFile.run}
        />
      </ListGroup>
      <TextField
        // Remounting applies `autoFocus`.
        key={String(isPasting)}
        autoFocus={isPasting}
        multiline
        label="Or paste its text"
        placeholder="The question, its parts and the word count"
        value={source.pastedText}
        errorMessage={errorMessage}
        style={isLargeText ? styles.largePastedText : styles.pastedText}
        onChangeText={(pastedText) => onChange({ ...source, pastedText })}
      />
    </>
  );
}

const styles = StyleSheet.create({ pastedText: { height: 132 }, largePastedText: { height: 168 } });
