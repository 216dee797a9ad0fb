import FileUpIcon from 'lucide-react-native/icons/file-up';
import LinkIcon from 'lucide-react-native/icons/link';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';

import { SetupLinkSheet } from './SetupLinkSheet';

/** The ways to set up without a device calendar. */
export function SetupAlternatives(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const pickFile = useAction(({ services }) => services.filePicker.pickDocument(['calendar']), {
    onSuccess: (file) => file && navigateTo('SetupReview', { file }),
  });

  return (
    <Section title="Other ways to set up">
      <ListGroup>
        <ListRow icon={LinkIcon} title="Paste a link" onPress={() => setIsLinkSheetOpen(true)} />
        <ListRow
          icon={FileUpIcon}
          title="Import an .ics file"
          disabled={pickFile.isPending}
          onPress={pickFile.run}
        />
        <ListRow
          icon={PencilIcon}
          title="Set up by hand"
          onPress={() => navigateTo('ManualSetup')}
        />
      </ListGroup>
      {isLinkSheetOpen && <SetupLinkSheet onClose={() => setIsLinkSheetOpen(false)} />}
    </Section>
  );
}
