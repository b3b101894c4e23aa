import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
};

/** @type {import('../ServicesContext').HapticsService} */
export const haptics = {
  triggerFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
