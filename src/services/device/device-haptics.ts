import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

/** A device without a vibration motor must not fail the action that the feedback accompanies. */
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  playSelection(): void {
    selectionAsync().catch(ignoreError);
  },
  playSuccess(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
