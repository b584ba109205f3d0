import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/screen/ListCell';

test('a layout event that was delayed past a render reaches the latest handler', () => {
  const latestHandler = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const delayedHandler = screen.root.props.onLayout;
  screen.rerender(<ListCell onLayout={latestHandler} />);

  delayedHandler({ nativeEvent: {} });

  expect(latestHandler).toHaveBeenCalledTimes(1);
});
