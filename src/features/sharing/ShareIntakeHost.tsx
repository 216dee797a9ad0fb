import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { type ReactElement, useEffect, useState } from 'react';

import { getAssetId } from '@/domain/document/nodeAttributes';
import { getModuleShortName } from '@/domain/modules/module';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { useServices } from '@/services/ServicesContext';
import { LONG_TIMEOUT_MS, showToast } from '@/ui/showToast';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import {
  type AppendedShare,
  appendShare,
  type ShareResult,
} from '@/use-cases/share-intake/appendShare';
import { moveAppendedShare } from '@/use-cases/share-intake/moveAppendedShare';
import { processShares } from '@/use-cases/share-intake/processShares';

import { ChooseModuleSheet } from './components/ChooseModuleSheet';
import { MoveShareSheet } from './components/MoveShareSheet';
import { usePendingShares } from './hooks/usePendingShares';

/** Returns "1 of 2", then "2 of 2" as the queue shrinks, or null for a single item. */
function useQueuePositionLabel(remainingCount: number): string | null {
  const [previousTotalCount, setPreviousTotalCount] = useState(0);
  const totalCount = remainingCount === 0 ? 0 : Math.max(previousTotalCount, remainingCount);
  if (totalCount !== previousTotalCount) setPreviousTotalCount(totalCount);
  return totalCount > 1 ? `${totalCount - remainingCount + 1} of ${totalCount}` : null;
}

export function ShareIntakeHost(): ReactElement | null {
  const { share: shareService } = useServices();
  const { isSetupComplete } = useSettings();
  const { openNote } = useNoteNavigation();
  const { shares, isChooserOpen, setIsChooserOpen } = usePendingShares();
  const [pendingShare] = shares;
  const positionLabel = useQueuePositionLabel(isChooserOpen ? shares.length : 0);
  const [movingShare, setMovingShare] = useState<AppendedShare | null>(null);

  /** Slides open straight away, because they are shared in order to be read or written on. */
  function openShare({ module, week, nodes }: AppendedShare): void {
    const attachment = nodes.find(({ type }) => type === 'attachment');
    const options = attachment && { pdf: { assetId: getAssetId(attachment) } };
    openNote({ moduleId: module.id, weekId: week.id }, options);
  }

  function showAppendedToast(appendedShare: AppendedShare): void {
    const { module, week } = appendedShare;
    const nonBreakingWeekLabel = week.label.replaceAll(' ', '\u00A0');
    showToast({
      icon: InboxIcon,
      message: `Added to ${getModuleShortName(module)}, ${nonBreakingWeekLabel}`,
      hapticKind: 'success',
      actions: [
        { label: 'Move', onPress: () => setMovingShare(appendedShare) },
        { label: 'Open', onPress: () => openShare(appendedShare) },
      ],
    });
  }

  function showResult({ appendedShares, rejectionMessages }: ShareResult): void {
    appendedShares.forEach(showAppendedToast);
    for (const message of rejectionMessages)
      showToast({ icon: CircleAlertIcon, message }, LONG_TIMEOUT_MS);
  }

  const append = useAction(appendShare, { onSuccess: showResult });
  const move = useAction(moveAppendedShare, { onSuccess: showAppendedToast });
  const { run: runIntake, isPending: isIntakeRunning } = useAction(processShares, {
    onSuccess(result) {
      showResult(result);
      if (!result.hasNewShare) return;
      if (result.appendedShares.length === 0) setIsChooserOpen(true);
      if (!isSetupComplete)
        showToast(
          { icon: InboxIcon, message: 'Saved. It goes into a note after set-up.' },
          LONG_TIMEOUT_MS,
        );
    },
  });

  useForegroundEffect(runIntake);
  useEffect(() => shareService.subscribeToShares(() => runIntake()), [shareService, runIntake]);
  useEffect(() => {
    if (isSetupComplete) runIntake();
  }, [isSetupComplete, runIntake]);

  if (movingShare) {
    return (
      <MoveShareSheet
        source={movingShare}
        onSelect={(destination) => move.run(movingShare, destination)}
        onClose={() => setMovingShare(null)}
      />
    );
  }
  if (!pendingShare || !isChooserOpen || !isSetupComplete || isIntakeRunning || append.isPending)
    return null;
  return (
    <ChooseModuleSheet
      share={pendingShare}
      positionLabel={positionLabel}
      onSelect={(module) => append.run(pendingShare, module)}
      onClose={() => setIsChooserOpen(false)}
    />
  );
}
