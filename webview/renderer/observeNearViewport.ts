/** Calls `listener` each time `element` comes within, or goes beyond, a screen of the viewport. */
export function observeNearViewport(
  element: Element,
  listener: (isNearViewport: boolean) => void,
): IntersectionObserver {
  const observer = new IntersectionObserver(
    (entries) => listener(entries.at(-1)?.isIntersecting ?? false),
    { root: document, rootMargin: '100% 0px' },
  );
  observer.observe(element);
  return observer;
}
