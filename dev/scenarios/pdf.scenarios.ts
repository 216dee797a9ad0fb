import { PDFDocument } from '@cantoo/pdf-lib';

import type { Asset } from '@/domain/notes/asset';

import { drawWhiteboard } from './drawWhiteboard';
import { findNoteKey } from './midTerm';
import { createSampleInk, createSampleSlides, SAMPLE_PAGE_SIZES } from './sampleSlides';
import type { ScenarioContext, ScenarioMap } from './scenario';
import { seedAttachment, seedPdfInk } from './seedPdf';
import type { ExternalFile } from '../fakes/FakeFileStorage';

async function attachFile(context: ScenarioContext, file: ExternalFile): Promise<Asset> {
  return seedAttachment(context, await findNoteKey(context, 'ECON201'), file);
}

export async function seedSlidesWithInk(context: ScenarioContext): Promise<void> {
  const { id } = await attachFile(context, await createSampleSlides());
  await seedPdfInk(context, id, SAMPLE_PAGE_SIZES, createSampleInk());
}

/** Each adds to another scenario, as in `?scenario=mid-term,plus,slides`. */
export const scenarios: ScenarioMap = {
  slides: async (context) => {
    await attachFile(context, await createSampleSlides());
  },
  'slides-with-ink': seedSlidesWithInk,
  'slides-shared': async ({ services }) =>
    services.share.receiveShare([{ kind: 'file', ...(await createSampleSlides()) }]),
  'slides-scanned': async (context) => {
    const pdf = await PDFDocument.create();
    const image = await pdf.embedPng(await drawWhiteboard('Demand', ['M250 220Q450 560 980 620']));
    pdf.addPage([image.width, image.height]).drawImage(image);
    await attachFile(context, { fileName: 'Handout.pdf', content: await pdf.save() });
  },
  'slides-locked': async (context) => {
    const pdf = await PDFDocument.create();
    pdf.addPage();
    pdf.encrypt({ userPassword: 'secret', ownerPassword: 'secret' });
    await attachFile(context, { fileName: 'Solutions.pdf', content: await pdf.save() });
  },
  'slides-damaged': async (context) => {
    await attachFile(context, { fileName: 'Lecture 8.pdf', content: '%PDF-1.7' });
  },
};
