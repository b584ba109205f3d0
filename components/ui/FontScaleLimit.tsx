import { useContext, type PropsWithChildren } from 'react';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';

/** Caps the text size of `children` at `max` times the default, unless an outer limit is lower. */
export function FontScaleLimit({ max, children }: PropsWithChildren<{ max: number }>) {
  const outerMax = useContext(MaxFontScaleContext);
  return <MaxFontScaleContext value={Math.min(max, outerMax)}>{children}</MaxFontScaleContext>;
}
