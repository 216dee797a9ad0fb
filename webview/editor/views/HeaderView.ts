import type { EditorHeader } from '@/domain/bridge/appMessage';

import { createButton, createElement } from '../dom/elements';

export class HeaderView {
  readonly dom: HTMLElement;
  private readonly moduleTag = createElement('span', 'module-tag');
  private readonly weekLabel = createElement('span');
  private readonly status = createElement('span', 'save-status');
  private readonly titleButton: HTMLButtonElement;

  constructor(onTitlePress: () => void) {
    this.titleButton = createButton('module-title', onTitlePress);
    this.titleButton.title = 'Open module';
    this.dom = createElement(
      'header',
      'note-header',
      createElement('p', 'note-context', this.moduleTag, this.weekLabel, this.status),
      createElement('h1', '', this.titleButton),
    );
  }

  update(header: EditorHeader): void {
    this.moduleTag.hidden = !header.moduleCode;
    this.moduleTag.textContent = header.moduleCode;
    this.moduleTag.style.color = `var(--color-${header.moduleColor})`;
    this.moduleTag.style.background = `var(--color-${header.moduleColor}-tint)`;
    this.weekLabel.textContent = header.weekLabel;
    this.status.textContent = header.statusLabel;
    this.status.classList.toggle('is-error', header.isStatusError);
    this.titleButton.textContent = header.moduleTitle;
  }
}
