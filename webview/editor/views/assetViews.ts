import { NodeSelection } from '@tiptap/pm/state';
import type { NodeView } from '@tiptap/pm/view';

import { formatByteCount } from '@/domain/text/fileText';

import type { NodeViewProps } from './NodeViewProps';
import { observeNearViewport } from '../../renderer/observeNearViewport';
import { serializeNode } from '../document/serializeNode';
import { addPressListener, createElement } from '../dom/elements';

const MISSING_IMAGE_TEXT = 'This picture is missing';

function addAssetPressListener(dom: HTMLElement, props: NodeViewProps): void {
  const { node, view, getPosition, channel } = props;
  dom.setAttribute('role', 'button');
  addPressListener(dom, () => {
    const position = getPosition();
    if (position === undefined) return;
    // With the keyboard open, Android would compose the next word over the selected node.
    view.dom.blur();
    if (view.editable) {
      view.dispatch(view.state.tr.setSelection(NodeSelection.create(view.state.doc, position)));
    }
    channel.send({ type: 'assetPressed', node: serializeNode(node) });
  });
}

/** Reserves the image's space at once, and requests its file when it nears the viewport. */
export function createImageView(props: NodeViewProps): NodeView {
  const { assetId, alt, width, height } = props.node.attrs;
  const image = createElement('img');
  if (width && height) Object.assign(image, { width, height });
  image.ariaHidden = 'true';
  image.draggable = false;
  const dom = createElement('div', 'image', image);
  dom.ariaLabel = alt || 'Picture';
  addAssetPressListener(dom, props);

  function showMissingImage(): void {
    dom.classList.add('is-missing');
    dom.textContent = MISSING_IMAGE_TEXT;
    dom.ariaLabel = MISSING_IMAGE_TEXT;
  }
  image.addEventListener('error', showMissingImage);

  const observer = observeNearViewport(dom, (isNearViewport) => {
    if (!isNearViewport) return;
    observer.disconnect();
    const maxWidth = Math.ceil(dom.clientWidth * window.devicePixelRatio);
    props.resources.loadImage(assetId, maxWidth, (dataUri) => {
      if (dataUri) image.src = dataUri;
      else showMissingImage();
    });
  });
  return { dom, destroy: () => observer.disconnect() };
}

/** Shows an icon and the file's size until the app sends its first page and page count. */
export function createAttachmentView(props: NodeViewProps): NodeView {
  const { assetId, fileName, byteCount } = props.node.attrs;
  const { attachmentPreviews } = props.resources;
  const thumbnail = createElement('img', 'attachment-thumbnail');
  Object.assign(thumbnail, { alt: '', draggable: false });
  const name = createElement('span', 'attachment-name', fileName ?? 'Attachment');
  const detail = createElement(
    'span',
    'attachment-detail',
    `PDF · ${formatByteCount(byteCount ?? 0)}`,
  );
  const dom = createElement('div', 'attachment', name, detail);
  addAssetPressListener(dom, props);

  function showPreview(): void {
    const preview = attachmentPreviews.getState()[assetId];
    if (!preview) return;
    detail.textContent = preview.detail;
    thumbnail.src = preview.thumbnailUri;
    dom.classList.add('has-thumbnail');
    dom.append(thumbnail);
  }
  showPreview();
  return { dom, destroy: attachmentPreviews.subscribe(showPreview) };
}
