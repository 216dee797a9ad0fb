import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  findClinicalPattern,
  findUniversity,
  getCalendarSystem,
} from '@/domain/terms/calendarCatalog';
import {
  type CalendarProfile,
  createCalendarProfile,
  type SystemSelection,
} from '@/domain/terms/calendarProfile';
import { joinDetails } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { UniversitySheet } from './UniversitySheet';

interface UniversityCardProps {
  profile: CalendarProfile;
  onChange: (profile: CalendarProfile) => void;
}

export function UniversityCard({ profile, onChange }: UniversityCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isLargeText } = useWindowLayout();
  const university = findUniversity(profile.universityId);
  const actionLabel = university ? 'Change' : 'Choose';

  function selectSystem(selection: SystemSelection): void {
    setIsSheetOpen(false);
    const isUnchanged =
      selection.systemId === profile.systemId && selection.universityId === profile.universityId;
    if (!isUnchanged) onChange(createCalendarProfile(selection, profile.clinicalPatternId));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LandmarkIcon}
          title={university?.name ?? 'Your university'}
          subtitle={joinDetails([
            getCalendarSystem(profile.systemId).name,
            findClinicalPattern(profile.clinicalPatternId)?.name,
          ])}
          accessibilityLabel={
            university ? `Change university, ${university.name}` : 'Choose university'
          }
          accessory={
            !isLargeText && (
              <Text variant="section" color="accent">
                {actionLabel}
              </Text>
            )
          }
          style={styles.row}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <UniversitySheet
          selection={profile}
          onSelect={selectSystem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
