import ICAL from 'ical.js';

import { type Computation, flatMapInSteps, scaleProgress } from '../../computation';
import { MAX_EVENT_TEXT_LENGTH } from '../calendarEvent';
import { LINES_PER_STEP, repairIcsLines } from './repairIcsLines';

const ROOT_NAME = 'x-text-calendar';
/** Reads every value as text. The default set misreads irregular dates and throws on such rules. */
const TEXT_DESIGN_SET = {
  name: ROOT_NAME,
  value: { unknown: { fromICAL: ICAL.design.icalendar.value.text.fromICAL } },
  param: {},
  property: {},
  propertyGroups: false,
};
// ical.js selects the design set by the name of the root component.
Object.assign(ICAL.design.components, { [ROOT_NAME]: TEXT_DESIGN_SET });

/** The content of every VCALENDAR in a file. All values are strings. */
interface IcsComponents {
  /** Holds the properties that are outside every event and time zone. */
  calendar: ICAL.Component;
  timeZones: ICAL.Component[];
  events: ICAL.Component[];
}

/** `ICAL.parse` cannot be suspended, so it gets `lines` in chunks that end with an event. */
function* parseLines(lines: readonly string[]): Computation<ICAL.Component[]> {
  const chunks: ICAL.Component[] = [];
  let startIndex = 0;
  while (startIndex < lines.length) {
    const eventEndIndex = lines.indexOf('END:VEVENT', startIndex + LINES_PER_STEP);
    const endIndex = eventEndIndex === -1 ? lines.length : eventEndIndex + 1;
    const content = lines.slice(startIndex, endIndex).join('\n');
    chunks.push(new ICAL.Component(ICAL.parse(`BEGIN:${ROOT_NAME}\n${content}\nEND:${ROOT_NAME}`)));
    startIndex = endIndex;
    yield endIndex / lines.length;
  }
  return chunks;
}

export function* parseComponents(text: string): Computation<IcsComponents> {
  const lines = yield* scaleProgress(repairIcsLines(text), 0, 0.6);
  const chunks = yield* scaleProgress(parseLines(lines), 0.6, 1);
  const properties = chunks.flatMap(({ jCal }): unknown => jCal[1]);
  return {
    calendar: new ICAL.Component([ROOT_NAME, properties, []]),
    timeZones: yield* flatMapInSteps(chunks, (chunk) => chunk.getAllSubcomponents('vtimezone')),
    events: yield* flatMapInSteps(chunks, (chunk) => chunk.getAllSubcomponents('vevent')),
  };
}

export function readValue(property: ICAL.Property): string {
  return String(property.getFirstValue());
}

export function formatLine(property: ICAL.Property): string {
  return ICAL.stringify.property(property.toJSON(), TEXT_DESIGN_SET, true);
}

/** Returns the value of the first property called `name` (in lower case), or an empty string. */
export function readText(component: ICAL.Component, name: string): string {
  const property = component.getFirstProperty(name);
  return property ? readValue(property).slice(0, MAX_EVENT_TEXT_LENGTH).trim() : '';
}
