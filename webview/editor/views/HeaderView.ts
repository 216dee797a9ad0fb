import type { EditorHeader } from '@/domain/bridge/appMessage';
import type { WeekDirection } from '@/domain/module-notes/moduleWeeks';

import type { AppChannel } from '../bridge/AppChannel';
import { createButton, createElement } from '../dom/elements';

/** "Spring, " and then "Week 4" of "Spring, Week 4". */
const WEEK_LABEL_PART_PATTERN = /^.+, |.+/g;

function createWeekArrow(
  channel: AppChannel,
  direction: WeekDirection,
  label: string,
): HTMLButtonElement {
  const button = createButton(`week-arrow is-${direction}`, () =>
    channel.send({ type: 'weekArrowPressed', direction }),
  );
  button.ariaLabel = label;
  return button;
}

export class HeaderView {
  readonly dom: HTMLElement;
  private readonly moduleTag = createElement('span', 'module-tag');
  private readonly weekLabel = createElement('span', 'week-label');
  private readonly status = createElement('span', 'save-status');
  private readonly titleButton: HTMLButtonElement;
  private readonly previousButton: HTMLButtonElement;
  private readonly nextButton: HTMLButtonElement;

  constructor(channel: AppChannel) {
    this.previousButton = createWeekArrow(channel, 'previous', 'Previous week');
    this.nextButton = createWeekArrow(channel, 'next', 'Next week');
    this.titleButton = createButton('module-title', () =>
      channel.send({ type: 'moduleTitlePressed' }),
    );
    this.titleButton.title = 'Open module';
    const controls = createElement(
      'span',
      'context-controls',
      this.status,
      this.previousButton,
      this.nextButton,
    );
    this.dom = createElement(
      'header',
      'note-header',
      createElement('p', 'note-context', this.moduleTag, this.weekLabel, controls),
      createElement('h1', '', this.titleButton),
    );
  }

  update(header: EditorHeader): void {
    this.moduleTag.hidden = !header.moduleCode;
    this.moduleTag.textContent = header.moduleCode;
    this.moduleTag.style.color = `var(--color-${header.moduleColor})`;
    this.moduleTag.style.background = `var(--color-${header.moduleColor}-tint)`;
    const labelParts = header.weekLabel.match(WEEK_LABEL_PART_PATTERN) ?? [];
    this.weekLabel.replaceChildren(...labelParts.map((part) => createElement('span', '', part)));
    this.previousButton.disabled = !header.hasPreviousWeek;
    this.nextButton.disabled = !header.hasNextWeek;
    // A new element restarts the fade-out.
    if (this.status.textContent !== header.statusLabel)
      this.status.replaceChildren(createElement('span', '', header.statusLabel));
    this.status.classList.toggle('is-error', header.isStatusError);
    this.titleButton.textContent = header.moduleTitle;
  }
}
