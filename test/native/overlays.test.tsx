import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { TextField } from '@/components/ui/form/TextField';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';

const RENDER_OPTIONS = { wrapper: OverlayProvider };

describe('Sheet', () => {
  test('hides the screen from screen readers only while it is open', () => {
    const createScreen = (isOpen: boolean) => (
      <>
        <Text>Standings</Text>
        <Sheet isOpen={isOpen} onClose={jest.fn()} title="Edit match" />
      </>
    );
    render(createScreen(true), RENDER_OPTIONS);
    expect(screen.queryByText('Standings')).toBeNull();
    screen.rerender(createScreen(false));
    expect(screen.getByText('Standings')).toBeOnTheScreen();
  });

  test('the back button closes only the top sheet, and does not navigate', () => {
    const backListeners = new Set<() => boolean>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    const [closeLower, closeUpper] = [jest.fn(), jest.fn()];
    const createSheets = (isUpperOpen: boolean) => (
      <>
        <Sheet isOpen onClose={closeLower} title="Lower" />
        <Sheet isOpen={isUpperOpen} onClose={closeUpper} title="Upper" />
      </>
    );
    render(createSheets(false), RENDER_OPTIONS);
    screen.rerender(createSheets(true));

    expect([...backListeners].map((listener) => listener())).toEqual([true]);
    expect(closeUpper).toHaveBeenCalledTimes(1);
    expect(closeLower).not.toHaveBeenCalled();
  });
});

describe('a sheet with edited text', () => {
  function NoteSheet({ onClose }) {
    const [note, setNote] = useState('');
    return (
      <Sheet isOpen onClose={onClose} title="Dispute">
        <TextField label="Note" value={note} onChange={setNote} />
      </Sheet>
    );
  }

  test.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])('asks before closing, and "%s" closes it %i times', async (name, expectedCloseCount) => {
    const onClose = jest.fn();
    render(<NoteSheet onClose={onClose} />, RENDER_OPTIONS);
    fireEvent.changeText(screen.getByLabelText('Note'), 'It was 11–9');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});

describe('useConfirm', () => {
  function renderConfirm() {
    const { result } = renderHook(useConfirm, RENDER_OPTIONS);
    return function requestConfirmation() {
      let answer: Promise<boolean>;
      act(() => {
        answer = result.current({
          title: 'Leave?',
          message: 'You lose your spot.',
          confirmLabel: 'Leave',
        });
      });
      return answer;
    };
  }

  test.each([
    ['Leave', true],
    ['Cancel', false],
    ['Close', false],
  ])('pressing %s resolves to %s', async (name, expected) => {
    const requestConfirmation = renderConfirm();
    const answer = requestConfirmation();
    fireEvent.press(screen.getByRole('button', { name }));
    await expect(answer).resolves.toBe(expected);
  });

  test('a double tap confirms one action', async () => {
    const requestConfirmation = renderConfirm();
    const answers = [requestConfirmation(), requestConfirmation()];
    fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
    await expect(Promise.all(answers)).resolves.toEqual([false, true]);
  });
});
