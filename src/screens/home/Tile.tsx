import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {makeStyles, radius, space, useTheme, type Tone} from '../../theme';

/** How far the button extends beneath the detail text. */
const REACH = 28;

interface Props extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  icon: IconName;
  name: string;
  detail: string;
  tone?: Tone;
  /** What the tile stands for is switched on. */
  on?: boolean;
  pending?: boolean;
}

export function Tile({
  icon,
  name,
  detail,
  tone = 'primary',
  on,
  pending,
  disabled,
  ...rest
}: Props) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const unavailable = disabled && !pending;
  const lit = on && !unavailable;
  const shades = tones[unavailable ? 'neutral' : tone];
  const color = lit ? colors.onSolid : shades.ink;
  const backgroundColor = lit ? shades.solid : shades.tint;

  return (
    <View style={[styles.tile, unavailable && styles.unavailable]}>
      <Touchable
        aria-label={name}
        {...rest}
        aria-busy={pending}
        disabled={disabled || pending}
        style={styles.button}>
        <View style={[styles.disc, {backgroundColor}]}>
          {pending ? (
            <Spinner color={color} />
          ) : (
            <Icon name={icon} size={20} color={color} />
          )}
        </View>
        <Text
          center
          variant="label"
          tone={unavailable ? 'neutral' : undefined}
          maxFontSizeMultiplier={1.7}>
          {name}
        </Text>
      </Touchable>
      <View style={styles.detail}>
        <Text
          center
          variant="micro"
          tone={lit ? tone : 'neutral'}
          maxFontSizeMultiplier={1.7}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingBottom: space.md - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The detail lies outside the button, to keep it out of its spoken name, yet a tap on it counts.
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: space.md - 1,
    paddingBottom: REACH,
    marginBottom: -REACH,
    opacity: 1,
  },
  detail: {pointerEvents: 'none'},
  unavailable: {
    borderStyle: 'dashed',
    backgroundColor: colors.background,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    marginBottom: 6,
    borderRadius: radius.round,
  },
}));
