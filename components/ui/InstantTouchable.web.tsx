import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';

import { useLatestRef } from '@/hooks/useLatestRef';
import { addTapListener } from '@/lib/addTapListener.web';

import type { TouchableProps } from './Touchable';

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
  const elementRef = useRef<View & HTMLElement>(null);
  const [isTouched, setIsTouched] = useState(false);

  // A render during a touch must not replace the listener, which would lose that touch.
  const onPressRef = useLatestRef(onPress);

  useEffect(() => {
    if (isDisabled || !elementRef.current) return;
    return addTapListener(elementRef.current, {
      onTap: () => onPressRef.current(),
      onPressedChange: setIsTouched,
    });
  }, [isDisabled, onPressRef]);

  return (
    <Pressable
      ref={elementRef}
      aria-label={label}
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || isTouched) && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
