import ICAL from 'ical.js';

import { MAX_EVENT_TEXT_LENGTH } from '../calendarEvent';
import { repairIcsLines } from './repairIcsLines';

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

/** Returns one component with the content of every VCALENDAR in `text`. Its values are strings. */
export function parseRootComponent(text: string): ICAL.Component {
  const content = repairIcsLines(text).join('\n');
  return new ICAL.Component(ICAL.parse(`BEGIN:${ROOT_NAME}\n${content}\nEND:${ROOT_NAME}`));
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
