import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

import { createStrokeContent, type StrokeContent } from '@/domain/drawing/drawingElement';

import { createCurve, generateHandwriting } from './handwriting';
import { createPenStrokes } from './sampleDrawing';
import type { ExternalFile } from '../fakes/FakeFileStorage';

const SLIDE_SIZE = { width: 720, height: 540 };
const TITLE_COLOR = rgb(0.11, 0.23, 0.4);

/** Each slide's title, then its bullet points. */
const SLIDES = [
  'Price elasticity of demand|Change in quantity over change in price|Elastic above 1, inelastic below 1|Higher when there are close substitutes|Higher in the long run',
  'Elasticity and revenue|Revenue is price times quantity|If demand is elastic, a price rise lowers it',
  'The midpoint method|Divide by the average of both values|The answer is the same in each direction',
  'Worked example|Coffee rises from £2 to £3|Sales fall from 90 cups to 72',
  'A straight demand curve|The slope is constant|Elasticity falls as the price falls',
  'Two extremes|Perfectly inelastic: a vertical curve|Perfectly elastic: a horizontal curve',
  'Income elasticity|Positive for normal goods|Negative for inferior goods',
  'Cross-price elasticity|Positive for substitutes|Negative for complements',
  'Elasticity of supply|Depends on spare capacity|Rises with time',
  'Who pays a tax?|The less elastic side pays more|It does not matter who hands it over',
  'Deadweight loss|Trades that no longer happen|Grows with the square of the tax',
  'Exceptions|Giffen goods: the income effect dominates|Veblen goods: the price is the attraction',
  'Case study: rail fares|Commuters have few substitutes|Leisure travellers have many',
  'Before next week|Read chapter 5|Try questions 1 to 4',
].map((slide) => slide.split('|'));

export const SAMPLE_PAGE_SIZES = SLIDES.map(() => SLIDE_SIZE);

export async function createSampleSlides(): Promise<ExternalFile> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [title = '', ...bullets] of SLIDES) {
    const page = pdf.addPage([SLIDE_SIZE.width, SLIDE_SIZE.height]);
    page.drawText(title, { x: 56, y: 452, size: 36, font: boldFont, color: TITLE_COLOR });
    page.drawRectangle({ x: 56, y: 428, width: 608, height: 3, color: TITLE_COLOR });
    for (const [index, bullet] of bullets.entries()) {
      page.drawText(`•  ${bullet}`, { x: 60, y: 362 - index * 50, size: 27, font });
    }
  }
  return { fileName: 'Lecture 7.pdf', mimeType: 'application/pdf', content: await pdf.save() };
}

/** A highlight and a circle on the first sample slide, with remarks in its margin. */
export function createSampleInk(): StrokeContent[] {
  const marks = [
    '345,174 272,175 243,189 274,203 358,203 391,188 360,174 315,172',
    '393,188 460,180 520,146',
    '507,146 520,146',
    '520,146 514,158',
  ];
  return [
    createStrokeContent(
      { tool: 'highlighter', color: 'yellow', size: 20 },
      createCurve('70,151 200,151 336,151'),
    ),
    ...createPenStrokes('red', 2, marks.map(createCurve)),
    ...createPenStrokes('red', 2, generateHandwriting('tea beats latte', 530, 136, 1.15)),
    ...createPenStrokes('blue', 2, [
      ...generateHandwriting('exam tip', 540, 256, 1.3),
      createCurve('534,274 590,270 650,273'),
    ]),
  ];
}
