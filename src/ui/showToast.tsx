import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { toast } from 'sonner-native';

import { getUserMessage } from '@/domain/UserFacingError';

import { Toast, type ToastOptions } from './Toast';

const DEFAULT_TIMEOUT_MS = 4000;
/** Applies to errors and to every toast with an action, including Undo. */
export const LONG_TIMEOUT_MS = 8000;

/** Returns a function that dismisses the toast. */
export function showToast(
  options: ToastOptions,
  timeoutMs = options.actions?.length ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
): () => void {
  const toastId = toast.custom(<Toast {...options} onDismiss={() => toast.dismiss(toastId)} />, {
    duration: timeoutMs,
  });
  return () => void toast.dismiss(toastId);
}

/** Confirms a deletion, as in "Picture deleted", and offers Undo. */
export function showUndoToast(message: string, onUndo: () => void): () => void {
  return showToast({
    message,
    icon: TrashIcon,
    hapticKind: 'impact',
    actions: [{ label: 'Undo', onPress: onUndo }],
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error), icon: CircleAlertIcon }, LONG_TIMEOUT_MS);
}
