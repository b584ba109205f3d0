import { configureStore } from '@reduxjs/toolkit';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { FocusedStoreProvider } from '@/components/navigation/FocusedStoreProvider';

function Counter({ name }) {
  return <Text>{`${name}: ${useSelector(({ count }) => count)}`}</Text>;
}

/** Opens a second screen over the first, and then increments the counter that both display. */
beforeEach(() => {
  const store = configureStore({
    reducer: { count: (count = 0, { type }) => (type === 'increment' ? count + 1 : count) },
  });
  renderRouter(
    {
      _layout: () => (
        <Stack
          screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
        />
      ),
      index: () => <Counter name="First" />,
      second: () => <Counter name="Second" />,
    },
    { wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider> },
  );
  act(() => router.push('/second'));
  act(() => store.dispatch({ type: 'increment' }));
});

test('the focused screen renders a store change', () => {
  expect(screen.getByText('Second: 1')).toBeOnTheScreen();
});

test('a covered screen does not render a store change', () => {
  expect(screen.getByText('First: 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a screen renders the current state when it regains focus', () => {
  act(() => router.back());
  expect(screen.getByText('First: 1')).toBeOnTheScreen();
});
