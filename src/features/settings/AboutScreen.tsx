import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';

import { ExternalLinkRow } from './components/ExternalLinkRow';
import { LicenseRow } from './components/LicenseRow';
import { useLicenses } from './hooks/useLicenses';

export function AboutScreen(): ReactElement {
  const { version, termsUrl, privacyPolicyUrl } = useServices().configuration;
  const { navigateTo } = useAppNavigation();
  const licenses = useLicenses();

  return (
    <ScrollScreen topBar={<TopBar />}>
      <View>
        <EmptyState
          icons={[CalendarIcon, NotebookPenIcon, CircleCheckIcon]}
          title="University Notes Planner"
          message={`Version ${version}`}
        />
      </View>
      <ListGroup>
        <ExternalLinkRow title="Terms of use" url={termsUrl} />
        <ExternalLinkRow title="Privacy policy" url={privacyPolicyUrl} />
        <ListRow title="Open-source licences" onPress={() => navigateTo('Libraries')} />
      </ListGroup>
      {licenses && (
        <Section title="Fonts">
          <ListGroup>
            {licenses.fonts.map((license) => (
              <LicenseRow key={license.name} license={license} />
            ))}
          </ListGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
