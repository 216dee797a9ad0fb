import { getAssetId } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { sendAsset } from '@/use-cases/assets/exportAsset';
import { openLink } from '@/use-cases/notes/openLink';

import { usePane } from './PaneContext';

interface ContentOpener {
  /** Shows an image full screen, or a PDF in the side pane. */
  openAsset: (node: DocumentNode) => void;
  shareAsset: (node: DocumentNode) => void;
  openLink: (href: string) => void;
}

export function useContentOpener(): ContentOpener {
  const { navigateTo } = useAppNavigation();
  const { store } = usePane();
  const sendAction = useAction(sendAsset);

  return {
    openAsset(node) {
      const assetId = getAssetId(node);
      if (node.type === 'image') navigateTo('Image', { assetId });
      else store.setState({ sidePane: { kind: 'pdf', assetId } });
    },
    shareAsset: (node) => sendAction.run(getAssetId(node)),
    openLink: useAction(openLink).run,
  };
}
