import { parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';

import { readExternalFile } from './browserFiles';
import { savePreviewState } from './previewState';
import { SCENARIO_NAMES } from './scenarioRegistry';
import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { SAMPLE_CALENDAR } from '../scenarios/sampleTimetable';

/** What the control panel and the browser tests use to act as the device. */
export interface PreviewControls {
  services: FakeDeviceServices;
  scenarioNames: string[];
  /** Sets the clock while the app is in the background. `localTime` is `YYYY-MM-DDTHH:mm`. */
  setTime(localTime: string): void;
  setFontScale(fontScale: number): Promise<void>;
  /** Adds an `.ics` file as a device calendar. A file with the same name replaces its calendar. */
  addCalendarFile(file: File): Promise<void>;
  shareFiles(files: File[]): Promise<void>;
  /** Sends the app to the background and back. */
  resumeApp(): void;
}

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}

export function createPreviewControls(services: FakeDeviceServices): PreviewControls {
  function resumeApp(): void {
    services.appLifecycle.setState('background');
    services.appLifecycle.setState('foreground');
  }

  return {
    services,
    scenarioNames: SCENARIO_NAMES,
    resumeApp,
    setTime(localTime) {
      services.appLifecycle.setState('background');
      services.clock.setCurrentTime(new Date(localTime));
      services.appLifecycle.setState('foreground');
    },
    async setFontScale(fontScale) {
      services.deviceSettings.fontScale = fontScale;
      await savePreviewState(services);
      location.reload();
    },
    async addCalendarFile(file) {
      const { name, events } = parseIcsCalendar(await file.text());
      // Set-up preselects the calendar with the most classes, which could be the sample.
      if (services.calendar.permissionStatus !== 'granted')
        services.calendar.removeCalendar(SAMPLE_CALENDAR.id);
      services.calendar.setCalendar({ id: file.name, title: name ?? file.name }, events);
      resumeApp();
    },
    async shareFiles(files) {
      const externalFiles = await Promise.all(files.map(readExternalFile));
      services.share.receiveShare(externalFiles.map((file) => ({ kind: 'file', ...file })));
    },
  };
}
