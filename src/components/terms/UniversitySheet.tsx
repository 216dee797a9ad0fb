import BookOpenIcon from 'lucide-react-native/icons/book-open';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getCalendarSystem, getRegionName } from '@/domain/terms/calendarCatalog';
import type { SystemSelection } from '@/domain/terms/calendarProfile';
import { listSystemsByRegion, searchUniversities } from '@/domain/terms/searchCatalog';
import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';

const MAX_RESULT_COUNT = 40;

const LIST_OPTIONS = [
  { value: 'universities', label: 'University' },
  { value: 'systems', label: 'Term pattern' },
];

interface UniversitySheetProps {
  selection: SystemSelection;
  onSelect: (selection: SystemSelection) => void;
  onClose: () => void;
}

export function UniversitySheet({
  selection,
  onSelect,
  onClose,
}: UniversitySheetProps): ReactElement {
  const regionCode = useServices().deviceSettings.getRegionCode();
  // The sheet keeps its full height while the results change.
  const { height: minHeight } = useWindowDimensions();
  const [listName, setListName] = useState('universities');
  const [query, setQuery] = useState('');
  const universities = searchUniversities(query, regionCode).slice(0, MAX_RESULT_COUNT);

  return (
    <Sheet title="Your university" action={{ label: 'Cancel', onPress: onClose }} onClose={onClose}>
      <SegmentedControl
        accessibilityLabel="Choose by"
        options={LIST_OPTIONS}
        selectedValue={listName}
        onSelect={setListName}
      />
      {listName === 'universities' && (
        <SearchField label="Search universities" value={query} onChangeText={setQuery} />
      )}
      <View style={{ minHeight }}>
        {listName === 'systems' && (
          <ListGroup>
            {listSystemsByRegion(regionCode).map((system) => (
              <OptionRow
                key={system.id}
                role="radio"
                title={system.name}
                subtitle={getRegionName(system)}
                isChecked={!selection.universityId && system.id === selection.systemId}
                onPress={() => onSelect({ systemId: system.id, universityId: null })}
              />
            ))}
          </ListGroup>
        )}
        {listName === 'universities' && (
          <ListGroup>
            {universities.map(({ id, name, systemId }) => (
              <OptionRow
                key={id}
                role="radio"
                title={name}
                subtitle={getRegionName(getCalendarSystem(systemId))}
                isChecked={id === selection.universityId}
                onPress={() => onSelect({ systemId, universityId: id })}
              />
            ))}
            {universities.length === 0 && (
              <EmptyState
                icons={[BookOpenIcon, LandmarkIcon, SearchIcon]}
                title="Not on our list yet"
                message="Everything still works. Pick the pattern closest to your terms."
                action={{ label: 'Choose a term pattern', onPress: () => setListName('systems') }}
              />
            )}
          </ListGroup>
        )}
      </View>
    </Sheet>
  );
}
