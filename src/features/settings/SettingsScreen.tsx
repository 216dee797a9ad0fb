import ArchiveIcon from 'lucide-react-native/icons/archive';
import BellIcon from 'lucide-react-native/icons/bell';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import InfoIcon from 'lucide-react-native/icons/info';
import PaletteIcon from 'lucide-react-native/icons/palette';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useEntitlement } from '@/hooks/useEntitlement';
import { FONTS } from '@/theme/typography';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDefaultDetailRoute, useDetailPane } from '@/ui/navigation/DetailPane';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Tag } from '@/ui/Tag';

import { useReminderSwitch } from './hooks/useReminderSwitch';
import { useSettingsSummary } from './hooks/useSettingsSummary';

export function SettingsScreen(): ReactElement {
  const { fontId, isRecallEnabled } = useSettings();
  const setKindEnabled = useReminderSwitch();
  const { isPlus } = useEntitlement();
  const summary = useSettingsSummary();
  const { navigateTo } = useAppNavigation();
  const { showsRoute } = useDetailPane();
  useDefaultDetailRoute('Settings', { name: 'FontSettings', params: undefined });

  return (
    <ScrollScreen>
      <ScreenHeader overline="Everything stays on this device" title="Settings" />
      <Section title="Reading">
        <ListGroup>
          <ListRow
            icon={TypeIcon}
            tone="blue"
            title="Font, size and spacing"
            value={FONTS[fontId].displayName}
            isSelected={showsRoute('FontSettings')}
            onPress={() => navigateTo('FontSettings')}
          />
          <ListRow
            icon={PaletteIcon}
            tone="purple"
            title="Looks"
            hasChevron
            accessory={!isPlus && <Tag label="Plus" />}
            isSelected={showsRoute('Appearance')}
            onPress={() => navigateTo('Appearance')}
          />
        </ListGroup>
      </Section>
      <Section title="Studying">
        <ListGroup>
          <ListRow
            icon={CalendarSyncIcon}
            tone="green"
            title="Timetable"
            value={summary.timetable}
            isSelected={showsRoute('TimetableSettings')}
            onPress={() => navigateTo('TimetableSettings')}
          />
          <ListRow
            icon={BookOpenIcon}
            tone="orange"
            title="Modules and terms"
            isSelected={showsRoute('ModulesAndTerms')}
            onPress={() => navigateTo('ModulesAndTerms')}
          />
          <ListRow
            icon={BellIcon}
            tone="danger"
            title="Reminders"
            value={summary.reminders}
            isSelected={showsRoute('ReminderSettings')}
            onPress={() => navigateTo('ReminderSettings')}
          />
          <SwitchRow
            icon={RepeatIcon}
            title="Bring notes back"
            subtitle="After 1, 2 and 4 weeks"
            isOn={isRecallEnabled}
            onChange={(isOn) => setKindEnabled('recall', isOn)}
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon={ArchiveIcon}
            tone="blue"
            title="Back up and restore"
            value={summary.backup}
            isSelected={showsRoute('Backup')}
            onPress={() => navigateTo('Backup')}
          />
          <ListRow
            icon={TrashIcon}
            tone="orange"
            title="Recently deleted"
            value={summary.deletedItems}
            isSelected={showsRoute('DeletedItems')}
            onPress={() => navigateTo('DeletedItems')}
          />
          <ListRow
            icon={ShieldCheckIcon}
            tone="green"
            title="Privacy and diagnostics"
            isSelected={showsRoute('Privacy')}
            onPress={() => navigateTo('Privacy')}
          />
        </ListGroup>
      </Section>
      <Section title="The app">
        <ListGroup>
          <ListRow
            icon={SparklesIcon}
            title="Subscription"
            value={isPlus ? 'Plus' : 'Free'}
            isSelected={showsRoute('Subscription')}
            onPress={() => navigateTo('Subscription')}
          />
          <ListRow
            icon={InfoIcon}
            tone="slate"
            title="About"
            isSelected={showsRoute('About')}
            onPress={() => navigateTo('About')}
          />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
