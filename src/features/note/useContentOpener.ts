import { getStringAttribute } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { useAction } from '@/features/app-data';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { sendAsset } from '@/use-cases/assets/sendAsset';
import { openLink } from '@/use-cases/notes/openLink';

interface ContentOpener {
  /** Shows a picture full screen, or hands a PDF to the system. */
  openAsset: (node: DocumentNode) => void;
  openLink: (href: string) => void;
}

export function useContentOpener(): ContentOpener {
  const { navigateTo } = useAppNavigation();
  const sendAttachment = useAction(sendAsset);

  return {
    openAsset(node) {
      const assetId = getStringAttribute(node, 'assetId') ?? '';
      if (node.type === 'image') navigateTo('Picture', { assetId });
      else sendAttachment.run(assetId);
    },
    openLink: useAction(openLink).run,
  };
}
