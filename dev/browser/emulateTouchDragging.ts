const MAX_TAP_DISTANCE = 16;

/** On a phone, a drag neither presses the control under it nor selects text. With a mouse it would. */
export function emulateTouchDragging(): void {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint({ x, y }: PointerEvent): void {
    startPoint = { x, y };
  }

  function stopClickAfterDrag(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
    if (event.detail > 0 && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStartPoint, { capture: true });
  window.addEventListener('click', stopClickAfterDrag, { capture: true });
  document.body.style.userSelect = 'none';
}
