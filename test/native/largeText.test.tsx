import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';

test('body text follows the system text size up to 200%', () => {
  render(<Text>Court 3</Text>);
  expect(screen.getByText('Court 3').props).toMatchObject({
    allowFontScaling: true,
    maxFontSizeMultiplier: 2,
  });
});

test('a subtree can lower the limit', () => {
  render(
    <FontScaleLimit max={1.3}>
      <Text>Court 3</Text>
    </FontScaleLimit>,
  );
  expect(screen.getByText('Court 3').props.maxFontSizeMultiplier).toBe(1.3);
});

test('a subtree cannot raise an outer limit', () => {
  render(
    <FontScaleLimit max={1.3}>
      <FontScaleLimit max={1.5}>
        <Text>Court 3</Text>
      </FontScaleLimit>
    </FontScaleLimit>,
  );
  expect(screen.getByText('Court 3').props.maxFontSizeMultiplier).toBe(1.3);
});

test('score digits opt out of scaling, which on Android would enlarge their line height', () => {
  render(<Text variant="scoreLarge">11</Text>);
  expect(screen.getByText('11').props.allowFontScaling).toBe(false);
});

test('layouts reserve room for the capped text size rather than the system’s', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.571 } });
  expect(renderHook(useFontScale).result.current).toBe(2);
});
