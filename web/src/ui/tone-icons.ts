import type { Tone } from '@handfast/core/palette';
import type { IconName } from './icon-names';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'time',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
};
