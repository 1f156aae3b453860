import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { speak, stop } from 'expo-speech';

import type { Feedback, HapticPattern } from '../ports/feedback';

const hapticPlayers: Record<HapticPattern, () => Promise<void>> = {
  tick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Failures are ignored: the screen shows everything that a haptic or a spoken cue says. */
export const feedback: Feedback = {
  playHaptic(pattern) {
    hapticPlayers[pattern]().catch(() => {});
  },
  speakText(text, languageTag) {
    // Utterances queue, so a new cue first stops the previous one.
    stop()
      .then(() => speak(text, { language: languageTag }))
      .catch(() => {});
  },
};
