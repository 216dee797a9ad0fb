import { type ReactElement, useState } from 'react';

import { FileButton } from './FileButton';
import type { PreviewControls } from '../browser/previewControls';

export function ShareControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { share, linking } = controls.services;
  const [text, setText] = useState('');
  const sentLink = share.sentTexts
    .at(-1)
    ?.split(/\s/)
    .find((word) => word.startsWith('http'));

  return (
    <fieldset>
      <legend>Share to the app</legend>
      <textarea
        aria-label="Text or link"
        placeholder="Text or link"
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button disabled={!text} onClick={() => share.receiveShare([{ kind: 'text', text }])}>
        Share text
      </button>
      <button disabled={!text} onClick={() => linking.receiveUrl(text)}>
        Open as a note link
      </button>
      <FileButton label="Share files" onSelect={(files) => void controls.shareFiles(files)} />
      {sentLink && (
        <a href={sentLink} target="_blank" rel="noreferrer">
          Open the last link that the app sent
        </a>
      )}
    </fieldset>
  );
}
