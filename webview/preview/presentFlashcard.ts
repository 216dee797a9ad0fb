import type { FlashcardPresentation } from '@/domain/bridge/previewMessages';

/** A longer flashcard is shown at the note's own text size. */
const MAX_LARGE_TEXT_LENGTH = 200;

/** Lays the rendered note out as a flashcard, and scrolls to its cloze or its answer. */
export function presentFlashcard({
  isCloze,
  isRevealed,
  color,
  textLength,
}: FlashcardPresentation): void {
  const { body } = document;
  body.classList.add('flashcard-face');
  body.classList.toggle('is-cloze', isCloze);
  body.classList.toggle('is-short', textLength <= MAX_LARGE_TEXT_LENGTH);
  body.style.setProperty('--cloze-color', `var(--color-${color})`);
  body.style.setProperty('--cloze-tint', `var(--color-${color}-tint)`);

  const answerStart = body.querySelector(isCloze ? 'mark' : 'hr');
  if (isCloze && !isRevealed) {
    answerStart?.setAttribute('role', 'img');
    answerStart?.setAttribute('aria-label', 'blank');
  }
  const answerTop = answerStart ? scrollY + answerStart.getBoundingClientRect().top : 0;
  scrollTo(0, answerTop - innerHeight / 2);
}
