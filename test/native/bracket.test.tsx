import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { BracketChart } from '@/components/bracket/BracketChart';
import { getMatchPath } from '@/domain/core/routes';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';
import { buildBracketState } from '@/test/fixtures/bracketDocuments';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/hooks/useSession', () => ({ useUserId: () => 'player-3' }));

const { bracket, matches } = buildBracketState(64);

function renderChart() {
  render(<BracketChart bracket={bracket} matches={matches} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

test('the chart mounts only the cards near the viewport', () => {
  renderChart();
  expect(screen.getAllByRole('button', { name: / vs / }).length).toBeLessThan(matches.length / 2);
});

test('the chart opens on the viewer’s match, and a tap opens that match', () => {
  renderChart();
  fireEvent.press(screen.getByRole('button', { name: /Your match/ }));
  const ownMatch = matches.find(({ sideA }) => sideA === 'seed-3');
  expect(router.push).toHaveBeenCalledWith(getMatchPath(ownMatch.id));
});

test('a running screen reader is detected', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  const { result } = renderHook(useIsScreenReaderOn);
  await act(() => Promise.resolve());
  expect(result.current).toBe(true);
});
