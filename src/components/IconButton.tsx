import {makeStyles, radius, TARGET, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'floating' | 'filled';
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = TARGET,
  ...rest
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, styles[variant], {width: size, height: size}]}>
      <Icon
        name={icon}
        size={size / 2}
        color={variant === 'filled' ? colors.onSolid : colors.text}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, tones, shadow}) => ({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow,
  },
  filled: {backgroundColor: tones.primary.solid},
}));
