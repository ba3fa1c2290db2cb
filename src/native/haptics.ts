import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEvent, Haptics } from '../services/device';

const FEEDBACK_TYPES: Record<HapticEvent, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  answer: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  trigger: event => trigger(FEEDBACK_TYPES[event]),
};
