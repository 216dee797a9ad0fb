import CameraOffIcon from 'lucide-react-native/icons/camera-off';

import type { ImagePickerResult } from '@/services/ImagePicker';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/ui/showToast';

/** Returns a handler that offers the system settings if camera access was denied. */
export function usePickerStatusHandler(): (status: ImagePickerResult['status']) => void {
  const { deviceSettings } = useServices();
  return (status) => {
    if (status !== 'denied') return;
    showToast({
      icon: CameraOffIcon,
      message: 'Allow camera access to take a photo for your note.',
      actions: [{ label: 'Settings', onPress: () => void deviceSettings.openAppSettings() }],
    });
  };
}
