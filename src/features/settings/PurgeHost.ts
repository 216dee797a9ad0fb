import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { purgeExpiredItems } from '@/use-cases/deleted-items/deletedItems';

export function PurgeHost(): null {
  const context = useAppContext();
  useForegroundEffect(() => {
    purgeExpiredItems(context).catch(context.services.diagnostics.reportError);
  });
  return null;
}
