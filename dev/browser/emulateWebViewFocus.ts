/** On a phone, pressing a native button leaves the focus in a WebView. An iframe would lose it. */
export function emulateWebViewFocus(): void {
  function preventFocusChange(event: MouseEvent): void {
    const isFormField =
      event.target instanceof Element && event.target.matches('input, textarea, select');
    if (document.activeElement instanceof HTMLIFrameElement && !isFormField) event.preventDefault();
  }

  window.addEventListener('mousedown', preventFocusChange, { capture: true });
}
