import type {Tone} from '../../../src/theme/palette';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export const Chip = ({label, icon, tone = 'neutral'}: Props) => (
  <span className={`chip ${tone}`}>
    <Icon name={icon} />
    <span>{label}</span>
  </span>
);
