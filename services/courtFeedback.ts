import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { logError } from '@/lib/logError';

const HAPTIC_PATTERNS = {
  point: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  adjustment: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

type HapticPattern = keyof typeof HAPTIC_PATTERNS;

export function playHaptic(pattern: HapticPattern): void {
  HAPTIC_PATTERNS[pattern]().catch((error: unknown) => logError('Playing a haptic', error));
}

/** Interrupts the previous call, which a quick correction has made wrong. */
export function speakCall(text: string): void {
  Speech.stop()
    .then(() => Speech.speak(text, { language: 'en-US' }))
    .catch((error: unknown) => logError('Speaking the call', error));
}
