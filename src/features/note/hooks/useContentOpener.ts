import { getAssetId } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { openPdf, sendAsset } from '@/use-cases/assets/exportAsset';
import { openLink } from '@/use-cases/notes/openLink';

interface ContentOpener {
  /** Shows an image or a PDF full screen. */
  openAsset: (node: DocumentNode) => void;
  shareAsset: (node: DocumentNode) => void;
  openLink: (href: string) => void;
}

export function useContentOpener(): ContentOpener {
  const { navigateTo } = useAppNavigation();
  const openPdfAction = useAction(openPdf);
  const sendAction = useAction(sendAsset);

  return {
    openAsset(node) {
      const assetId = getAssetId(node);
      if (node.type === 'image') navigateTo('Image', { assetId });
      else openPdfAction.run(assetId);
    },
    shareAsset: (node) => sendAction.run(getAssetId(node)),
    openLink: useAction(openLink).run,
  };
}
