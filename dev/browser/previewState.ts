import { get, set } from 'idb-keyval';

import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type { StorePurchase } from '@/services/PurchaseService';

import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import type { FakeResponse } from '../fakes/FakeDownloadService';

const STORAGE_KEY = 'previewState';
const SAVE_DELAY_MS = 30;

/** The part of the fake device that survives a reload. */
interface PreviewState {
  files: Map<string, Uint8Array>;
  currentTime: Date;
  fontScale: number;
  calendars: { calendar: DeviceCalendar; events: readonly CalendarEvent[] }[];
  linkResponses?: Map<string, FakeResponse>;
  calendarPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  purchases: StorePurchase[];
}

export async function savePreviewState(services: FakeDeviceServices): Promise<void> {
  const state: PreviewState = {
    files: services.fileStorage.exportFiles(),
    currentTime: services.clock.getCurrentTime(),
    fontScale: services.deviceSettings.fontScale,
    calendars: [...services.calendar.entries.values()],
    linkResponses: services.downloads.responses,
    calendarPermission: services.calendar.permissionStatus,
    notificationPermission: services.notifications.permissionStatus,
    purchases: services.purchases.ownedPurchases,
  };
  await set(STORAGE_KEY, state);
}

/** Returns false if no state is stored. */
export async function restorePreviewState(services: FakeDeviceServices): Promise<boolean> {
  const state = await get<PreviewState>(STORAGE_KEY);
  if (!state) return false;

  services.fileStorage.importFiles(state.files);
  services.clock.setCurrentTime(state.currentTime);
  services.deviceSettings.fontScale = state.fontScale;
  for (const { calendar, events } of state.calendars)
    services.calendar.setCalendar(calendar, events);
  state.linkResponses?.forEach((response, url) => services.downloads.responses.set(url, response));
  services.calendar.permissionStatus = state.calendarPermission;
  services.notifications.permissionStatus = state.notificationPermission;
  services.purchases.ownedPurchases = state.purchases;
  return true;
}

export function startPreviewAutosave(services: FakeDeviceServices): void {
  let timeoutId: number | undefined;

  function scheduleSave(): void {
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => void savePreviewState(services), SAVE_DELAY_MS);
  }

  services.fileStorage.subscribeToChanges(scheduleSave);
  services.clock.subscribeToMinuteChange(scheduleSave);
  services.appLifecycle.subscribeToStateChange(scheduleSave);
}
