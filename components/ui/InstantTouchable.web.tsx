import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';

import type { TouchableProps } from './Touchable';

/** In CSS pixels. The browser decides whether a longer movement is a click or a scroll. */
const MAX_TAP_DISTANCE = 10;

/**
 * Calls `onPress` as soon as a tap ends. A browser sends `click` only after emulating mouse and
 * focus events, so that remains for the mouse, the keyboard and screen readers.
 */
export function InstantTouchable({
  onPress,
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const startTouchRef = useRef<NativeTouchEvent>(undefined);

  function handleTouchStart(event: GestureResponderEvent) {
    startTouchRef.current = event.nativeEvent.changedTouches[0];
  }

  function handleTouchEnd(event: GestureResponderEvent) {
    if (isDisabled || !isTap(startTouchRef.current, event.nativeEvent.changedTouches[0])) return;
    // Only a cancelled `touchend` suppresses the `click`, which would press a second time.
    if (!event.cancelable) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      aria-label={label}
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

function isTap(startTouch?: NativeTouchEvent, endTouch?: NativeTouchEvent): boolean {
  if (!startTouch || !endTouch) return false;
  const distance = Math.hypot(endTouch.pageX - startTouch.pageX, endTouch.pageY - startTouch.pageY);
  return distance <= MAX_TAP_DISTANCE;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
