import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useContentColor } from '@/hooks/useAppTheme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ColorName;
}

// Paper's ActivityIndicator always requests the native animation driver, and browsers warn of it.
export function Spinner({ color = 'primary', ...indicatorProps }: SpinnerProps) {
  return <ActivityIndicator {...indicatorProps} color={useContentColor(color)} />;
}
