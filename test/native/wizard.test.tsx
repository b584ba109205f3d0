import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { WizardForm } from '@/components/eventForm/WizardForm';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';

jest.mock('@/components/ui/screen/OfflineBanner', () => ({ OfflineBanner: () => null }));

const PAGES = ['Type', 'Details'].map((label) => ({ label, fieldNames: [], content: null }));

const backListeners = new Set<() => boolean>();

function Wizard() {
  return <WizardForm title="Create event" submitLabel="Save" form={useForm()} pages={PAGES} />;
}

/** Android calls the listeners from the last to the first, until one handles the press. */
function pressBackButton() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  jest.replaceProperty(Platform, 'OS', 'android');
  renderRouter({ index: Wizard, other: () => null }, { wrapper: OverlayProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await screen.findByText('Step 2 of 2 · Details');
});

test('the back button returns to the previous step', () => {
  pressBackButton();
  expect(screen.getByText('Step 1 of 2 · Type')).toBeOnTheScreen();
});

test('the back button closes a screen that covers the wizard', () => {
  act(() => router.push('/other'));
  pressBackButton();
  expect(screen).toHavePathname('/');
});
