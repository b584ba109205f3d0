import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './SheetPanel';

/**
 * The app's one overlay. Its content mounts only while it is visible, and renders at the root of
 * the app, outside the contexts of the calling screen.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const navigation = useContext(NavigationContext);
  // Callers clear a sheet's data as they close it, so the exit animation shows the last props.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (isOpen && visibleProps !== props) setVisibleProps(props);

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => setVisibleProps(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // Runs before the content mounts, so that it does not undo an input's `autoFocus`.
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  // A link or a notification can open another screen, which the sheet would otherwise cover.
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);

  if (!visibleProps) return null;
  return (
    <Portal>
      <SheetPanel {...visibleProps} isOpen={isOpen} />
    </Portal>
  );
}
