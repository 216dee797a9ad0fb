import { parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';

import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { readExternalFile } from './browserFiles';
import { savePreviewState } from './previewState';
import { SCENARIO_NAMES } from './scenarioRegistry';

/** What the control panel and the browser tests use to act as the device. */
export interface PreviewControls {
  services: FakeDeviceServices;
  scenarioNames: string[];
  /** `localTime` is `YYYY-MM-DDTHH:mm`. */
  setTime(localTime: string): void;
  setFontScale(fontScale: number): Promise<void>;
  /** Adds an `.ics` file as a device calendar and returns a summary of its events. */
  addCalendarFile(file: File): Promise<string>;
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
      services.clock.setCurrentTime(new Date(localTime));
      resumeApp();
    },
    async setFontScale(fontScale) {
      services.deviceSettings.fontScale = fontScale;
      await savePreviewState(services);
      location.reload();
    },
    async addCalendarFile(file) {
      const { name, events } = parseIcsCalendar(await file.text());
      services.calendar.setCalendar({ id: file.name, title: name ?? file.name }, events);
      resumeApp();
      const sortedEvents = events.toSorted(
        (left, right) => left.startsAt.getTime() - right.startsAt.getTime(),
      );
      const [firstDate, lastDate] = [0, -1].map((index) =>
        sortedEvents.at(index)?.startsAt.toDateString(),
      );
      return firstDate ? `${events.length} events, ${firstDate} to ${lastDate}` : 'No events';
    },
    async shareFiles(files) {
      const externalFiles = await Promise.all(files.map(readExternalFile));
      services.share.receiveShare(externalFiles.map((file) => ({ kind: 'file', ...file })));
    },
  };
}
