import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { logError } from '@/lib/logError';

export function useIsScreenReaderOn(): boolean {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsOn, (error: unknown) =>
      logError('Screen reader detection', error),
    );
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription.remove();
  }, []);

  return isOn;
}
