import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/ui/IconRow';
import { ScrollIntoViewContext } from '@/components/ui/screen/useScrollIntoView';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import type { FieldLabels } from './fieldTypes';

interface FieldFrameProps extends FieldLabels {
  isLabelHidden?: boolean;
  /** True while the control is a text input that has the keyboard's focus. */
  isEditing?: boolean;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  isLabelHidden,
  isEditing,
  children,
}: FieldFrameProps) {
  const frameRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useAnnouncement(error);

  // A form's button is docked, so the field that failed may be off screen.
  useEffect(() => {
    if (error && frameRef.current) scrollIntoView?.(frameRef.current);
  }, [error, scrollIntoView]);

  // The system reveals at most the caret, and iOS does not scroll to a multiline input at all.
  useEffect(() => {
    if (!isEditing) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (frameRef.current) scrollIntoView?.(frameRef.current);
    });
    return () => subscription.remove();
  }, [isEditing, scrollIntoView]);

  return (
    <View ref={frameRef} style={styles.frame}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View role="alert">
          <IconRow icon="alert-circle-outline" color="danger" text={error} />
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
