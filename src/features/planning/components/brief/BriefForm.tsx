import PenOffIcon from 'lucide-react-native/icons/pen-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WritingRequestError } from '@/domain/brief-analysis/pastedBriefErrors';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

import { AssignmentFields } from './AssignmentFields';
import { BriefSourceField } from './BriefSourceField';
import type { BriefFormState } from '../../hooks/useBriefForm';

interface BriefFormProps {
  form: BriefFormState;
  isPlanning: boolean;
  onSubmit: () => void;
}

export function BriefForm({ form, isPlanning, onSubmit }: BriefFormProps): ReactElement {
  const { source, sourceError, detailErrors, setSource } = form;
  const isRefused = sourceError instanceof WritingRequestError;
  const errorMessage = sourceError?.userMessage;

  // On a small screen the invalid field and its own message are out of view.
  const footer = (
    <>
      {Object.keys(detailErrors).length > 0 && (
        <Text variant="caption" color="danger" style={styles.error}>
          {detailErrors.title ? 'The assignment needs a name.' : 'Check the due date first.'}
        </Text>
      )}
      <Button
        isGuarded
        label="Find the parts"
        isLoading={isPlanning || form.isAnalyzing}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <ScrollScreen hasFooterBorder topBar={<TopBar />} footer={footer}>
      <ScreenHeader
        title="Break it down"
        description="Turn a brief into small steps across your weeks. The brief stays on this device."
      />
      {isRefused && (
        <Banner
          icon={PenOffIcon}
          tone="purple"
          title="The writing stays yours"
          message={errorMessage}
        />
      )}
      <BriefSourceField
        source={source}
        errorMessage={isRefused ? undefined : errorMessage}
        onChange={setSource}
      />
      <AssignmentFields form={form} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ error: { textAlign: 'center' } });
