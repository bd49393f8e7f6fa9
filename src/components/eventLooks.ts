import type {EventType} from '@fobless/protocol';
import type {Tone} from '../theme';
import type {IconName} from './Icon';

export const EVENT_LOOKS: Record<EventType, {icon: IconName; tone: Tone}> = {
  tow: {icon: 'tow-truck', tone: 'danger'},
  alarm: {icon: 'alarm-light', tone: 'danger'},
  sos: {icon: 'phone-alert', tone: 'danger'},
  speeding: {icon: 'speedometer', tone: 'caution'},
  immobilized: {icon: 'engine-off', tone: 'caution'},
  ignition_on: {icon: 'key-variant', tone: 'accent'},
  ignition_off: {icon: 'parking', tone: 'neutral'},
  unlock_auto: {icon: 'lock-open-variant', tone: 'accent'},
  lock_auto: {icon: 'lock', tone: 'good'},
};
