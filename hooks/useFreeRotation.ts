import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Lets the phone rotate on the calling screen. The rest of the app is portrait. This is a screen
 * option because iOS ignores an imperative lock that is requested during a transition.
 */
export function useFreeRotation(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ orientation: 'default' });
    return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation]);
}
