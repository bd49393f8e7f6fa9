import type {Tone} from '../../../src/theme/palette';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress(): unknown;
}

export const Button = ({
  label,
  icon,
  tone = 'primary',
  disabled,
  onPress,
}: Props) => (
  <button
    className={`button ${tone}`}
    disabled={disabled}
    onClick={() => onPress()}>
    <Icon name={icon} />
    {label}
  </button>
);
