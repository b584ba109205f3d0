import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { TextField } from '@/components/ui/form/TextField';
import { KeyboardAvoider } from '@/components/ui/screen/KeyboardAvoider';
import { ScrollIntoViewContext } from '@/components/ui/screen/useScrollIntoView';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;

async function emitKeyboardEvents(action: 'Show' | 'Hide', screenY: number) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const phase of phases) {
    await act(async () => {
      DeviceEventEmitter.emit(`keyboard${phase}${action}`, { endCoordinates: { screenY } });
    });
  }
}

const showKeyboard = () => emitKeyboardEvents('Show', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
// Android's ReactRootView sends the height of the area between the system bars as `screenY`.
const hideKeyboard = () => emitKeyboardEvents('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

afterEach(hideKeyboard);

describe('KeyboardAvoider', () => {
  beforeEach(async () => {
    render(<KeyboardAvoider testID="screen" />);
    const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
    fireEvent(screen.getByTestId('screen'), 'layout', { persist() {}, nativeEvent: { layout } });
    await showKeyboard();
  });

  test('pads the screen by the height of the keyboard', () => {
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('leaves no padding once the keyboard has closed', async () => {
    await hideKeyboard();
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
  });
});

test('only the focused field scrolls into view when the keyboard opens', async () => {
  const scrollIntoView = jest.fn();
  render(
    <ScrollIntoViewContext value={scrollIntoView}>
      <TextField label="Name" value="" onChange={jest.fn()} />
      <TextField label="Description" value="" onChange={jest.fn()} multiline />
    </ScrollIntoViewContext>,
  );
  fireEvent(screen.getByLabelText('Description'), 'focus');
  await showKeyboard();
  expect(scrollIntoView).toHaveBeenCalledTimes(1);
});
