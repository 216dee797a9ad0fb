import BugIcon from 'lucide-react-native/icons/bug';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CloudIcon from 'lucide-react-native/icons/cloud';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/services/ServicesContext';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { TopBar } from '@/ui/TopBar';
import {
  setDiagnosticsPreference,
  diagnosticsPreferenceQuery,
} from '@/use-cases/diagnostics/diagnosticsPreference';

import { ExternalLinkRow } from './components/ExternalLinkRow';

const PLATFORM_NAMES = {
  ios: { system: 'iOS', cloud: 'iCloud', store: 'the App Store' },
  android: { system: 'Android', cloud: 'Google', store: 'Google Play' },
};

function DiagnosticsSection(): ReactElement {
  const { platform, isDiagnosticsConfigured } = useServices().configuration;
  const isEnabled = useDatabaseQuery(diagnosticsPreferenceQuery);
  const { run } = useAction(setDiagnosticsPreference);

  return (
    <Section title="Diagnostics">
      <ListGroup>
        {isEnabled !== undefined && (
          <SwitchRow
            title="Send error reports"
            icon={BugIcon}
            tone="pink"
            isOn={isEnabled}
            onChange={run}
          />
        )}
      </ListGroup>
      <Footnote>
        {isDiagnosticsConfigured
          ? `A report goes to Sentry with the kind of error, where in the app’s code it happened, the time, and your app and ${PLATFORM_NAMES[platform].system} versions. It holds nothing you wrote and no ID for you or your device.`
          : 'This version of the app sends no reports, whichever you choose.'}
      </Footnote>
    </Section>
  );
}

export function PrivacyScreen(): ReactElement {
  const { platform, privacyPolicyUrl } = useServices().configuration;
  const { cloud, store } = PLATFORM_NAMES[platform];

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Privacy" description="No account, no ads and no tracking." />
      <Section title="Stays on this device">
        <ListGroup>
          <ListRow
            title="Your notes and plans"
            subtitle="We can’t see them. Briefs are read here too."
            icon={FileTextIcon}
            tone="blue"
          />
          <ListRow
            title="Your timetable"
            subtitle="Your calendar is read, never changed."
            icon={CalendarIcon}
            tone="green"
          />
        </ListGroup>
      </Section>
      <Section title="What can leave it">
        <ListGroup>
          <ListRow
            title="What you choose to send"
            subtitle="Exports, backups and links. Anyone with a note’s link can read that note."
            icon={ShareIcon}
            tone="orange"
          />
          <ListRow
            title="Calendar links you add"
            subtitle="The app asks the link’s site for your calendar and sends nothing else. Your backups include the link."
            icon={LinkIcon}
            tone="green"
          />
          <ListRow
            title="Your device’s backup"
            subtitle={`If it’s on, it copies your notes and timetable to your own ${cloud} account.`}
            icon={CloudIcon}
            tone="teal"
          />
          <ListRow
            title="Purchases"
            subtitle={`The app asks ${store} for prices and whether you have Plus.`}
            icon={CreditCardIcon}
            tone="purple"
          />
        </ListGroup>
      </Section>
      <DiagnosticsSection />
      <ListGroup>
        <ExternalLinkRow title="Privacy policy" url={privacyPolicyUrl} />
      </ListGroup>
    </ScrollScreen>
  );
}
