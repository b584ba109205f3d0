import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';

/**
 * Notifies a screen of store changes only while it has focus, and once more when it regains it.
 * Covered screens stay mounted, so each would otherwise render for every point. Their queries keep
 * listening. The navigator's `freezeOnBlur` exempts the screen directly below the focused one.
 */
export function FocusedStoreProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const navigation = useNavigation();

  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void) {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <StoreProvider store={focusedStore}>{children}</StoreProvider>;
}
