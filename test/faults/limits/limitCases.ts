import { strToU8, unzipSync, zipSync } from 'fflate';

import { analyzeBrief } from '@/domain/brief-analysis/analyzeBrief';
import { findPastedBriefError } from '@/domain/brief-analysis/pastedBriefErrors';
import { composeSteps } from '@/domain/brief-analysis/steps/composeSteps';
import { runToCompletion } from '@/domain/computation';
import { decodeFragment } from '@/domain/share-link/linkFragment';
import { createNoteLink, parseNoteLink } from '@/domain/share-link/noteLink';
import { UserFacingError } from '@/domain/UserFacingError';
import { pickBriefFile } from '@/use-cases/planning/pickBriefFile';
import { processShares } from '@/use-cases/share-intake/processShares';
import { confirmTimetableOffer, importTimetableFile } from '@/use-cases/timetable/syncTimetable';

import { exportBackupBytes, restoreBackupBytes } from '../../support/backupFixtures';
import { buildDocx, buildDocxParagraph, buildPdf } from '../../support/buildBriefFiles';
import { buildIcsEvent, buildIcsText } from '../../support/buildIcsText';
import {
  buildIncompressibleText,
  buildLinkedNote,
  encodeWithoutLimits,
} from '../../support/buildLinkedNote';

const KB = 1024;
const MB = 1024 * KB;
const SENTENCE = 'Write a report that compares two theories of demand.';

function repeatToLength(text, length) {
  return ''.padEnd(length, text);
}

function padBytes(header, byteCount) {
  const bytes = new Uint8Array(byteCount).fill(0x20);
  bytes.set(header);
  return bytes;
}

function buildClassEvent(index, ...lines) {
  const day = String(11 + (index % 18));
  const hour = String(10 + (index % 8));
  const summary = `SUMMARY:ECON${201 + (index % 20)} Lecture`;
  return buildIcsEvent(
    `UID:${index}`,
    summary,
    `DTSTART:202701${day}T${hour}0000Z`,
    'DURATION:PT1H',
    `LOCATION:Room ${index}`,
    ...lines,
  );
}

function buildSizedCalendar(byteCount) {
  const description = `DESCRIPTION:${repeatToLength(SENTENCE, 360)}`;
  const events = Array.from({ length: 40_000 }, (_, index) => buildClassEvent(index, description));
  return buildIcsText(events.join('\r\n')).padEnd(byteCount);
}

function buildRecurringCalendar(occurrenceCount) {
  const events = Array.from({ length: Math.ceil(occurrenceCount / 50) }, (_, index) =>
    buildClassEvent(index, `RRULE:FREQ=WEEKLY;COUNT=${Math.min(50, occurrenceCount - 50 * index)}`),
  );
  return buildIcsText(...events);
}

async function importCalendar(context, content) {
  const file = context.services.fileStorage.addPickedFile({ fileName: 'timetable.ics', content });
  await confirmTimetableOffer(context, await importTimetableFile(context, file));
}

async function shareItem(context, item) {
  context.services.share.receiveShare([item]);
  const [userMessage] = (await processShares(context)).rejectionMessages;
  if (userMessage) throw new UserFacingError('item was rejected', { userMessage });
}

const shareText = (context, text) => shareItem(context, { kind: 'text', text });
const shareFile = (context, fileName, content) =>
  shareItem(context, { kind: 'file', fileName, content });

function planBrief(text) {
  const analysis = runToCompletion(
    analyzeBrief(text, { today: '2027-02-03', isMonthFirst: false }),
  );
  composeSteps(analysis, analysis.outline);
}

async function planBriefFile(context, content) {
  const { filePicker, fileStorage } = context.services;
  // As on a phone, native code encodes the file.
  fileStorage.readBase64 = async () => Buffer.from(content.buffer).toString('base64');
  filePicker.queueFile({ fileName: 'brief', content });
  await pickBriefFile(context);
  const { extractBriefText } =
    await import('../../../webview/document-reader/brief/extractBriefText');
  planBrief(await extractBriefText(content));
}

function buildSizedDocx(byteCount) {
  const buildFile = (imageByteCount) =>
    buildDocx([buildDocxParagraph(SENTENCE)], {
      'word/media/scan.jpg': [new Uint8Array(imageByteCount), { level: 0 }],
    });
  return buildFile(byteCount - buildFile(0).length);
}

const LINK_PAYLOAD = decodeFragment(createNoteLink(buildLinkedNote('TEXT'), '').split('#')[1]);

function buildFragment(extraText) {
  return encodeWithoutLimits(LINK_PAYLOAD.replace('TEXT', `TEXT${extraText}`));
}

/** Returns the longest fragment of at most `maxLength` characters. */
function buildSizedFragment(maxLength) {
  let text = buildIncompressibleText(6000);
  while (buildFragment(text).length > maxLength) text = text.slice(0, -1);
  return buildFragment(text);
}

async function restoreSizedBackup(context, unpackedByteCount) {
  const entries = unzipSync(await exportBackupBytes(context));
  const byteCount = Object.values(entries).reduce((sum, bytes) => sum + bytes.length, 0);
  const bytes = zipSync({ ...entries, padding: new Uint8Array(unpackedByteCount - byteCount) });
  // Only Android reports its free space.
  context.services.configuration.platform = 'android';
  context.services.fileStorage.freeByteCount = 50 * MB;
  await restoreBackupBytes(context, bytes);
}

/** `submitInput(context, size)` must resolve at `limit`, and above it reject with `message`. */
export const LIMIT_CASES = {
  'ics-bytes': {
    limit: 20 * MB,
    message: '20 MB',
    submitInput: (context, size) => importCalendar(context, buildSizedCalendar(size)),
  },
  'ics-occurrences': {
    limit: 50_000,
    message: '50,000',
    submitInput: (context, size) => importCalendar(context, buildRecurringCalendar(size)),
  },
  'shared-text-bytes': {
    limit: 500 * KB,
    message: '500 KB',
    submitInput: (context, size) =>
      shareText(context, repeatToLength('- [ ] **Read** ch. 1\n', size)),
  },
  'shared-table-bytes': {
    limit: 500 * KB,
    message: '500 KB',
    submitInput: (context, size) =>
      shareText(context, repeatToLength('100\t200\t300\t400\n', size)),
  },
  'markdown-file-bytes': {
    limit: 500 * KB,
    message: '500 KB',
    submitInput: (context, size) =>
      shareFile(context, 'week.md', repeatToLength(`# Task\n\n${SENTENCE}\n\n`, size)),
  },
  'markdown-depth': {
    limit: 50,
    message: '50 levels',
    submitInput: (context, size) => shareText(context, `${'> '.repeat(size)}Quote`),
  },
  'pasted-brief-bytes': {
    limit: 500 * KB,
    message: '500 KB',
    async submitInput(_, size) {
      const text = repeatToLength(`1. ${SENTENCE}\n`, size);
      const error = findPastedBriefError(text);
      if (error) throw error;
      planBrief(text);
    },
  },
  'pdf-brief-bytes': {
    limit: 50 * MB,
    message: '50 MB',
    submitInput: (context, size) => planBriefFile(context, padBytes(buildPdf([[SENTENCE]]), size)),
  },
  'word-brief-bytes': {
    limit: 50 * MB,
    message: '50 MB',
    submitInput: (context, size) => planBriefFile(context, buildSizedDocx(size)),
  },
  'brief-pages': {
    limit: 300,
    message: '300-page',
    submitInput: (context, size) =>
      planBriefFile(context, buildPdf(Array(size).fill(Array(30).fill(SENTENCE)))),
  },
  'pdf-attachment-bytes': {
    limit: 50 * MB,
    message: '50 MB',
    submitInput: (context, size) =>
      shareFile(context, 'slides.pdf', padBytes(strToU8('%PDF-1.7'), size)),
  },
  'photo-bytes': {
    limit: 50 * MB,
    message: '50 MB',
    submitInput: (context, size) => shareFile(context, 'board.jpg', padBytes([], size)),
  },
  'link-encoded-bytes': {
    limit: 8 * KB,
    message: 'too large for a link',
    submitInput: async (_, size) => parseNoteLink(`#${buildSizedFragment(size)}`),
  },
  'link-inflated-bytes': {
    limit: 256 * KB,
    message: 'too large for a link',
    submitInput: async (_, size) =>
      parseNoteLink(`#${buildFragment(repeatToLength(' *a*', size - LINK_PAYLOAD.length))}`),
  },
  'backup-unpacked-bytes': {
    limit: 50 * MB,
    message: 'free space',
    submitInput: restoreSizedBackup,
  },
};
