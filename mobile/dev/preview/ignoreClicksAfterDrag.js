const MAX_TAP_DISTANCE = 10;

/** On a phone a drag cancels the press under it; a browser still sends a click. */
export function ignoreClicksAfterDrag() {
  let pointerDownEvent = null;

  function handleClick(event) {
    // `detail` is 0 for a click from the keyboard.
    if (event.detail === 0 || pointerDownEvent === null) {
      return;
    }
    const distance = Math.hypot(
      event.clientX - pointerDownEvent.clientX,
      event.clientY - pointerDownEvent.clientY,
    );
    if (distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', event => (pointerDownEvent = event), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
