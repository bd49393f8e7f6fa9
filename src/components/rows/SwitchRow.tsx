import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {makeStyles, radius, useTheme} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {RowContent, type RowLabels} from './RowContent';

interface Props extends RowLabels {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

const THUMB = 24;
const TRAVEL = 20;
const INSET = 3;

/** The whole row is the switch. */
export function SwitchRow({value, onChange, disabled, ...labels}: Props) {
  const styles = useStyles();
  const {tones} = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? TRAVEL : 0, {duration: 140})}],
  }));
  return (
    <Touchable
      haptic
      role="switch"
      aria-checked={value}
      aria-label={labels.title}
      accessibilityHint={labels.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.readable}>
      <RowContent {...labels}>
        <View
          style={[styles.track, value && styles.on, disabled && styles.faded]}>
          <Animated.View style={[styles.thumb, slide]}>
            {value && (
              <Icon name="check-bold" size={14} color={tones.primary.solid} />
            )}
          </Animated.View>
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  track: {
    width: THUMB + TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: {backgroundColor: tones.primary.solid},
  // Only the switch fades, because the words beside it say why it is fixed.
  readable: {opacity: 1},
  faded: {opacity: 0.35},
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.onSolid,
  },
}));
