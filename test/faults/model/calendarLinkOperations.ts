import { findLinkCopy, listCalendarLinks } from '@/database/calendarLinks';
import { downloadCalendarLink } from '@/use-cases/calendar-links/downloadCalendarLink';
import { addCalendarLink, deleteCalendarLink } from '@/use-cases/calendar-links/editCalendarLinks';
import { refreshCalendarLinks } from '@/use-cases/calendar-links/refreshCalendarLinks';

import { buildIcsText } from '../../support/buildIcsText';

async function chooseLink(simulation) {
  const { database } = simulation.context;
  const { id } = simulation.chooseFrom(await listCalendarLinks(database, 'deadlines'));
  return { id, ...(await findLinkCopy(database, id)) };
}

/** Returns the text now served at `url`. Every other link answers 404. */
function serveNewCalendar(simulation, url) {
  const { responses } = simulation.context.services.downloads;
  const text = buildIcsText(`X-WR-CALNAME:${simulation.createToken()}`);
  responses.clear();
  responses.set(url, { text });
  return text;
}

export const calendarLinkOperations = {
  async addCalendarLink(simulation) {
    const url = `https://example.edu/${simulation.createToken()}`;
    const icsText = serveNewCalendar(simulation, url);
    const link = await downloadCalendarLink(simulation.context, url);
    const id = await addCalendarLink(simulation.context, link, { purpose: 'deadlines' });
    simulation.model.planner.updateRecord(id, { url, icsText });
  },

  async refreshCalendarLinks(simulation) {
    const { id, url } = await chooseLink(simulation);
    const icsText = serveNewCalendar(simulation, url);
    await simulation.expectAtomicChange(
      refreshCalendarLinks(simulation.context, 'deadlines', { isForced: true }),
      (model) => model.planner.updateRecord(id, { icsText }),
    );
  },

  async deleteCalendarLink(simulation) {
    const { id } = await chooseLink(simulation);
    await deleteCalendarLink(simulation.context, id);
    simulation.model.deletionTimes.set(id, simulation.now);
  },
};
