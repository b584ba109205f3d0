/** In CSS pixels. The browser decides whether a longer movement is a click or a scroll. */
const MAX_TAP_DISTANCE = 10;

/** Pressable's default, which keeps the start of a scroll from showing as a press. */
const PRESSED_DELAY_MS = 50;

interface TapListener {
  onTap(): void;
  onPressedChange(isPressed: boolean): void;
}

/**
 * Reports a tap on `element` at `touchend`, and suppresses its `click`. The touch does not reach
 * React Native's responder system. Returns the function that removes the listener.
 */
export function addTapListener(element: HTMLElement, listener: TapListener): () => void {
  let startTouch: Touch | undefined;
  let pressedTimer: ReturnType<typeof setTimeout> | undefined;

  function startPress(event: TouchEvent) {
    event.stopPropagation();
    startTouch = event.changedTouches[0];
    clearTimeout(pressedTimer);
    pressedTimer = setTimeout(() => listener.onPressedChange(true), PRESSED_DELAY_MS);
  }

  function cancelPress() {
    clearTimeout(pressedTimer);
    listener.onPressedChange(false);
  }

  function endPress(event: TouchEvent) {
    event.stopPropagation();
    cancelPress();
    // Only a cancelled `touchend` suppresses the `click`, which would count a second time.
    if (!event.cancelable || !isTap(startTouch, event.changedTouches[0])) return;
    event.preventDefault();
    listener.onTap();
  }

  const controller = new AbortController();
  const { signal } = controller;
  element.addEventListener('touchstart', startPress, { signal, passive: true });
  element.addEventListener('touchcancel', cancelPress, { signal });
  // A touch that becomes a scroll gets `pointercancel`, but no `touchcancel`.
  element.addEventListener('pointercancel', cancelPress, { signal });
  element.addEventListener('touchend', endPress, { signal });
  return () => {
    controller.abort();
    cancelPress();
  };
}

function isTap(startTouch?: Touch, endTouch?: Touch): boolean {
  if (!startTouch || !endTouch) return false;
  const distance = Math.hypot(
    endTouch.clientX - startTouch.clientX,
    endTouch.clientY - startTouch.clientY,
  );
  return distance <= MAX_TAP_DISTANCE;
}
