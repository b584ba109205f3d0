import type { PropsWithChildren } from 'react';

import { useFontScale } from '@/hooks/useFontScale';

import { Row } from './Flex';

/** Holds flexible buttons side by side. Enlarged labels stack them instead of breaking a word. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isWrapping = useFontScale() > 1;
  return (
    <Row align="stretch" isWrapping={isWrapping}>
      {children}
    </Row>
  );
}
