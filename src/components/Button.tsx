import type {StyleProp, ViewStyle} from 'react-native';
import {makeStyles, radius, space, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  pending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  pending = false,
  disabled,
  style,
}: Props) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const solid = variant === 'filled' || variant === 'danger';
  const color = solid ? colors.onSolid : tones.primary.ink;
  return (
    <Touchable
      haptic={solid}
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {pending && <Spinner color={color} size={18} />}
      {icon && !pending && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" center style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  filled: {backgroundColor: tones.primary.solid},
  secondary: {backgroundColor: colors.sunken},
  danger: {backgroundColor: tones.danger.solid},
  plain: {paddingHorizontal: space.sm},
  label: {flexShrink: 1},
}));
