import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ScaleIcon from 'lucide-react-native/icons/scale';
import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';

import type { CreditedModule } from '@/domain/grades/yearResult';
import { IconButton } from '@/ui/IconButton';
import { MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { CreditsSheet } from './CreditsSheet';
import { GradeScaleSheet } from './GradeScaleSheet';

export function GradesMenuButton({ module }: { module: CreditedModule }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'credits' | 'scale' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel="Marks options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Marks"
          items={[
            { title: 'Credits', icon: ScaleIcon, onPress: () => setOpenSheet('credits') },
            { title: 'Marking scale', icon: SlidersIcon, onPress: () => setOpenSheet('scale') },
            {
              title: 'Year overview',
              icon: ChartColumnIcon,
              onPress: () => navigateTo('YearGrades'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'credits' && <CreditsSheet modules={[module]} onClose={closeSheet} />}
      {openSheet === 'scale' && <GradeScaleSheet onClose={closeSheet} />}
    </>
  );
}
