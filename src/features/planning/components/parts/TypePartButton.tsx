import PencilIcon from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { findStepTitleError } from '@/domain/plans/editSteps';
import type { BriefPart } from '@/domain/plans/plan';
import { collapseWhitespace } from '@/domain/text/normalizeText';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TextPromptSheet } from './TextPromptSheet';

const LABEL = 'Type a part';

export function TypePartButton({ onAdd }: { onAdd: (part: BriefPart) => void }): ReactElement {
  const { isLargeText } = useWindowLayout();
  const [isTyping, setIsTyping] = useState(false);
  const openSheet = (): void => setIsTyping(true);

  return (
    <>
      {isLargeText ? (
        <IconButton icon={PencilIcon} accessibilityLabel={LABEL} onPress={openSheet} />
      ) : (
        <Button isGuarded variant="tinted" label={LABEL} onPress={openSheet} />
      )}
      {isTyping && (
        <TextPromptSheet
          title="Your own part"
          label="Part"
          placeholder="Interview two managers"
          findError={findStepTitleError}
          onSave={(text) => onAdd({ lineIndex: null, text: collapseWhitespace(text) })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
