import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { lightTheme } from '@/constants/theme';
import { createQrCodePath } from '@/utils/createQrCodePath';

/** Draws only the dark modules, so the parent must have a light background. */
export function QrCode({ text, size }: { text: string; size: number }) {
  const { path, moduleCount } = useMemo(() => createQrCodePath(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={path} fill={lightTheme.colors.text} />
    </Svg>
  );
}
