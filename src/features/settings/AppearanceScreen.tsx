import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import { type ReactElement, useState } from 'react';

import { useSettings } from '@/hooks/CoreDataProvider';
import { type PlusAppearance, useActiveAppearance } from '@/hooks/useActiveAppearance';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { COLOR_THEMES } from '@/theme/colorThemes';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { ThemeContext, useTheme } from '@/ui/ThemeContext';
import { TopBar } from '@/ui/TopBar';

import { ColorThemePicker } from './components/ColorThemePicker';
import { SampleNote } from './components/SampleNote';

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PATTERN_OPTIONS = [
  { value: 'plain', label: 'Plain' },
  { value: 'grid', label: 'Grid' },
  { value: 'dots', label: 'Dotted' },
] as const;

/** Without Plus, the paid choices are previewed on this screen and stored only after a purchase. */
export function AppearanceScreen(): ReactElement {
  const theme = useTheme();
  const { colorSchemePreference } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isPlus, requirePlus } = useEntitlement();
  const activeAppearance = useActiveAppearance();
  const [draft, setDraft] = useState<PlusAppearance | null>(null);

  const isPreviewing = !isPlus && draft !== null;
  const appearance = isPreviewing ? draft : activeAppearance;
  const palette = COLOR_THEMES[appearance.colorThemeId].palettes[theme.colorScheme];
  const plusLabel = isPlus ? undefined : 'Plus';

  function changeAppearance(changes: Partial<PlusAppearance>): void {
    if (isPlus) updateSettings(changes);
    else setDraft({ ...appearance, ...changes });
  }

  return (
    <ThemeContext value={{ ...theme, palette }}>
      <ScrollScreen
        hasFooterBorder
        topBar={<TopBar />}
        footer={
          isPreviewing && (
            <Button
              label="Keep this look with Plus"
              onPress={() => requirePlus(() => updateSettings(appearance))}
            />
          )
        }
      >
        <ScreenHeader title="Looks" />
        <SampleNote appearance={appearance} />
        <SegmentedControl
          accessibilityLabel="Light or dark"
          options={COLOR_SCHEME_OPTIONS}
          selectedValue={colorSchemePreference}
          onSelect={(preference) => updateSettings({ colorSchemePreference: preference })}
        />
        <Section title="Theme" detail={plusLabel}>
          <ColorThemePicker
            selectedThemeId={appearance.colorThemeId}
            onSelect={(colorThemeId) => changeAppearance({ colorThemeId })}
          />
        </Section>
        <Section title="Paper" detail={plusLabel}>
          <SegmentedControl
            accessibilityLabel="Paper"
            options={PATTERN_OPTIONS}
            selectedValue={appearance.backgroundPattern}
            onSelect={(backgroundPattern) => changeAppearance({ backgroundPattern })}
          />
          <ListGroup>
            <SwitchRow
              icon={HighlighterIcon}
              title="Highlighted headings"
              isOn={appearance.isHeadingHighlightEnabled}
              onChange={(isOn) => changeAppearance({ isHeadingHighlightEnabled: isOn })}
            />
          </ListGroup>
        </Section>
      </ScrollScreen>
    </ThemeContext>
  );
}
