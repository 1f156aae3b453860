import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { speak } from 'expo-speech';

import type { Feedback, HapticPattern } from '../ports/feedback';

const hapticPlayers: Record<HapticPattern, () => Promise<void>> = {
  tick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoFeedback: Feedback = {
  playHaptic(pattern) {
    // A device without a vibrator loses nothing that the screen does not also show.
    hapticPlayers[pattern]().catch(() => {});
  },
  speakText(text, languageTag) {
    speak(text, { language: languageTag });
  },
};
