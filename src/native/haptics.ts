import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/platform/feedback';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

/** The library's defaults respect the system's haptics setting. */
export const haptics: Haptics = { trigger: type => trigger(FEEDBACK_TYPES[type]) };
