import PenOffIcon from 'lucide-react-native/icons/pen-off';
import type { ReactElement } from 'react';

import { WritingRequestError } from '@/domain/planning/pastedBriefErrors';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

import { AssignmentFields } from './AssignmentFields';
import { BriefSourceField } from './BriefSourceField';
import type { BriefFormState } from './useBriefForm';

interface BriefFormProps {
  form: BriefFormState;
  isPlanning: boolean;
  onSubmit: () => void;
}

export function BriefForm({ form, isPlanning, onSubmit }: BriefFormProps): ReactElement {
  const { source, sourceError, setSource } = form;
  const isRefused = sourceError instanceof WritingRequestError;
  const errorMessage = sourceError?.userMessage;

  return (
    <ScrollScreen
      hasFooterBorder
      topBar={<TopBar />}
      footer={<Button label="Plan my steps" isLoading={isPlanning} onPress={onSubmit} />}
    >
      <ScreenHeader
        title="Break it down"
        description="Turn a brief into small steps across your weeks. It’s all done on this device."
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
