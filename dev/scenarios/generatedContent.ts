import { range } from 'd3-array';

import { createDocument, createParagraph } from '@/domain/document/documentContent';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { createStrokeContent, type StrokeContent } from '@/domain/drawing/drawingElement';
import type { Ink } from '@/domain/drawing/ink';

import { generateHandwriting } from './handwriting';

const SYLLABLES = 'con pre ta mi lo ver sta in de ra tion ment al ex po li ne us'.split(' ');
const VOCABULARY_SIZE = 20_000;
const PARAGRAPH_WORD_COUNT = 50;
const PEN: Ink = { tool: 'pen', color: 'black', size: 3.5 };
const LINE_TEXT = 'a tax shifts the supply left';
const LINE_HEIGHT = 60;

/** Returns a Lehmer generator of numbers between 0 and 1. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed + 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Returns paragraphs of 50 words with Zipf-distributed frequencies. */
export function generateParagraphs(seed: number, paragraphCount: number): string[] {
  const getRandomNumber = createRandomGenerator(seed);
  function generateWord(): string {
    const rank = Math.floor(VOCABULARY_SIZE ** getRandomNumber());
    return [...rank.toString(SYLLABLES.length)]
      .map((digit) => SYLLABLES[parseInt(digit, SYLLABLES.length)])
      .reverse()
      .join('');
  }
  return range(paragraphCount).map(() => range(PARAGRAPH_WORD_COUNT).map(generateWord).join(' '));
}

export function generateBody(seed: number, wordCount = 1000): NoteDocument {
  const paragraphs = generateParagraphs(seed, wordCount / PARAGRAPH_WORD_COUNT);
  return createDocument(paragraphs.map((text) => createParagraph(text)));
}

/** Returns lines of handwriting from the top of the page. */
export function generateStrokes(strokeCount: number): StrokeContent[] {
  const strokes: StrokeContent[] = [];
  for (let y = LINE_HEIGHT; strokes.length < strokeCount; y += LINE_HEIGHT) {
    const line = generateHandwriting(LINE_TEXT, 40, y, 2.6);
    strokes.push(...line.map((points) => createStrokeContent(PEN, points)));
  }
  return strokes.slice(0, strokeCount);
}
