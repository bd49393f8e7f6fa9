import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}>
            <Text
              center
              variant="label"
              tone="neutral"
              maxFontSizeMultiplier={1.5}
              style={chosen && styles.chosenText}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radius.control + 1,
    backgroundColor: colors.sunken,
  },
  // Equal widths, unless a label needs more.
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '27%',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control + 1,
    // The inset is part of the target.
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  chosen: {backgroundColor: tones.primary.solid},
  chosenText: {color: colors.onSolid},
}));
