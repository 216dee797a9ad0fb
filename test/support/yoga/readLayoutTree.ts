/** Runs in the page. Returns the app's views with their flexbox styles and their browser sizes. */
export function readLayoutTree() {
  const LAYOUT_PROPERTY_PATTERN =
    /^(display|position|overflow-[xy]|flex-\w+|align-\w+|justify-content|(row|column)-gap|aspect-ratio|((min|max)-)?(width|height)|((margin|padding)-)?(top|right|bottom|left)|border-(top|right|bottom|left)-width)$/;
  const propertyNames = [...getComputedStyle(document.body)].filter((name) =>
    LAYOUT_PROPERTY_PATTERN.test(name),
  );
  const root = document.querySelector('#root > div');
  const elements = [root, ...root.querySelectorAll('*')];

  function readWithCss(css, readElement) {
    const styleElement = document.head.appendChild(document.createElement('style'));
    styleElement.textContent = css;
    const results = new Map(elements.map((element) => [element, readElement(element)]));
    styleElement.remove();
    return results;
  }

  function readSize(element) {
    const { width, height, boxSizing } = getComputedStyle(element);
    if (boxSizing === 'content-box' && element instanceof HTMLElement) {
      return { width: element.offsetWidth, height: element.offsetHeight };
    }
    return { width: parseFloat(width) || 0, height: parseFloat(height) || 0 };
  }

  function readStyle(element) {
    const styleMap = element.computedStyleMap();
    return Object.fromEntries(propertyNames.map((name) => [name, String(styleMap.get(name))]));
  }

  const sizes = readWithCss('', readSize);
  const unwrappedSizes = readWithCss(
    '[dir=auto] { width: max-content !important; max-width: none !important; flex: none !important; align-self: start !important }',
    readSize,
  );
  // Text shrinks by default in a browser, but not on a phone.
  const styles = readWithCss(':where(*) { flex-shrink: 0 }', readStyle);

  function buildView(element) {
    const style = styles.get(element);
    const isContainer = style.display === 'flex' || style.display === 'contents';
    return {
      label: (element.ariaLabel ?? element.textContent).slice(0, 40),
      style,
      size: sizes.get(element),
      unwrappedSize: element.dir === 'auto' ? unwrappedSizes.get(element) : null,
      children: isContainer ? [...element.children].map(buildView) : null,
    };
  }

  return buildView(root);
}
