import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { DraftModuleCaption } from '@/components/modules/DraftModuleCaption';
import { countSelectedChanges, type TimetableOffer } from '@/domain/setup/timetableOffer';
import { formatTermDates } from '@/domain/terms/formatTerm';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { toggleItem } from '@/domain/toggleItem';
import { useAction } from '@/hooks/useAction';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { showToast } from '@/ui/showToast';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { confirmTimetableOffer } from '@/use-cases/timetable/syncTimetable';

interface OfferFormProps {
  offer: TimetableOffer;
  onConfirmed?: () => void;
}

/** Lists new modules and terms for the student to confirm. */
export function OfferForm({ offer, onConfirmed }: OfferFormProps): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  // A sync replaces `offer`, so the student's changes are kept apart from it.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const confirm = useAction(confirmTimetableOffer, {
    onSuccess: (_, [confirmedOffer]) => {
      if (countSelectedChanges(confirmedOffer) > 0)
        showToast({ message: 'Timetable updated', icon: CheckIcon });
      onConfirmed?.();
    },
  });

  function applyToggle<Item extends { id: string; isSelected: boolean }>(item: Item): Item {
    return toggledIds.includes(item.id) ? { ...item, isSelected: !item.isSelected } : item;
  }
  const selection = {
    ...offer,
    modules: offer.modules.map(applyToggle),
    terms: offer.terms.map(applyToggle),
  };
  const hasSelection = countSelectedChanges(selection) > 0;

  return (
    <>
      <ListGroup>
        {selection.terms.map((term) => (
          <OptionRow
            key={term.id}
            role="checkbox"
            icon={CalendarRangeIcon}
            title={term.name}
            subtitle={joinDetails([
              formatTermDates(term, today, formatter),
              formatCount(term.weekCount, 'week'),
            ])}
            isChecked={term.isSelected}
            onPress={() => setToggledIds(toggleItem(toggledIds, term.id))}
          />
        ))}
        {selection.modules.map((module) => (
          <OptionRow
            key={module.id}
            role="checkbox"
            icon={BookOpenIcon}
            tone={module.color}
            title={module.title}
            subtitle={<DraftModuleCaption module={module} />}
            isChecked={module.isSelected}
            onPress={() => setToggledIds(toggleItem(toggledIds, module.id))}
          />
        ))}
      </ListGroup>
      {countSelectedChanges(offer) > 0 && (
        <Footnote>We won’t ask again about anything you untick.</Footnote>
      )}
      <Button
        isGuarded
        label={hasSelection ? 'Add to my weeks' : 'Leave these out'}
        variant={hasSelection ? 'filled' : 'tinted'}
        isLoading={confirm.isPending}
        onPress={() => confirm.run(selection)}
      />
    </>
  );
}
