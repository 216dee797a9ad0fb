/** After `denied` the system may not prompt again: offer `deviceSettings.openAppSettings`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
