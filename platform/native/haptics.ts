import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticKind, Haptics} from '../../src/services/Haptics';

const EFFECTS: Record<HapticKind, HapticFeedbackTypes> = {
  tap: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {play: kind => trigger(EFFECTS[kind])};
