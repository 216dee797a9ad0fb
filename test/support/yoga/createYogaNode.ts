import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };

/** Converts "flex-start" to "FlexStart". */
function toEnumKey(keyword) {
  return keyword.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
}

/** Converts "12px" to 12, keeps "50%", and returns undefined for a keyword. */
function parseLength(value) {
  if (value.endsWith('px')) return parseFloat(value);
  return value.endsWith('%') ? value : undefined;
}

function applyFlexStyle(node, style) {
  node.setDisplay(Display[toEnumKey(style.display)] ?? Display.Flex);
  node.setFlexDirection(FlexDirection[toEnumKey(style['flex-direction'])]);
  node.setFlexWrap(style['flex-wrap'] === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  node.setFlexBasis(parseLength(style['flex-basis']) ?? 'auto');
  node.setAlignItems(Align[toEnumKey(style['align-items'])] ?? Align.Stretch);
  node.setAlignContent(Align[toEnumKey(style['align-content'])] ?? Align.FlexStart);
  node.setAlignSelf(Align[toEnumKey(style['align-self'])]);
  node.setJustifyContent(Justify[toEnumKey(style['justify-content'])] ?? Justify.FlexStart);
  node.setGap(Gutter.Row, parseLength(style['row-gap']));
  node.setGap(Gutter.Column, parseLength(style['column-gap']));
  if (style['overflow-x'] === 'auto' || style['overflow-y'] === 'auto')
    node.setOverflow(Overflow.Scroll);
}

function applyBoxStyle(node, style) {
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  // react-native-web sets a minimum of 0 on every view. A phone sets none.
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  node.setAspectRatio(parseFloat(style['aspect-ratio']) || undefined);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, parseLength(style[side]));
    node.setMargin(edge, parseLength(style[`margin-${side}`]) ?? 'auto');
    node.setPadding(edge, parseLength(style[`padding-${side}`]));
    node.setBorder(edge, parseLength(style[`border-${side}-width`]));
  }
}

/** Reuses the browser's measurements. Wrapped text has the height that it has in the browser. */
function measureLeaf({ size, unwrappedSize, style }, availableWidth, widthMode) {
  const getInset = (side) =>
    parseLength(style[`padding-${side}`]) + parseLength(style[`border-${side}-width`]);
  const naturalSize = unwrappedSize ?? size;
  const width = naturalSize.width - getInset('left') - getInset('right');
  const isWrapped = widthMode !== MeasureMode.Undefined && width > availableWidth;
  return {
    width: isWrapped ? availableWidth : width,
    height: (isWrapped ? size : naturalSize).height - getInset('top') - getInset('bottom'),
  };
}

/** Builds the Yoga tree for a result of `readLayoutTree`. */
export function createYogaNode(view, yoga, config) {
  const node = yoga.Node.create(config);
  applyFlexStyle(node, view.style);
  applyBoxStyle(node, view.style);
  if (view.children) {
    view.children.forEach((child, index) =>
      node.insertChild(createYogaNode(child, yoga, config), index),
    );
  } else {
    node.setMeasureFunc((width, widthMode) => measureLeaf(view, width, widthMode));
  }
  return node;
}
