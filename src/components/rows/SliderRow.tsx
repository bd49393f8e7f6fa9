import Slider from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, TARGET, useTheme} from '../../theme';
import {Text} from '../Text';
import {RowContent, type RowLabels} from './RowContent';

interface Props extends RowLabels {
  valueText: string;
  /** What a screen reader says in place of `valueText`. */
  spokenValue?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** What the two ends of the track mean. */
  ends?: [string, string];
  disabled?: boolean;
  /** Drawn under the track. */
  children?: ReactNode;
}

export function SliderRow({
  valueText,
  spokenValue = valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
  ends,
  disabled = false,
  children,
  ...labels
}: Props) {
  const {colors} = useTheme();
  const color = disabled ? colors.outline : colors.primary;
  return (
    <View style={styles.row}>
      <RowContent
        {...labels}
        value={
          <Text variant="strong" tone={disabled ? 'neutral' : 'primary'}>
            {valueText}
          </Text>
        }
      />
      <View style={styles.track}>
        <Slider
          tapToSeek
          // The native slider reads only the first pair, and a browser only the rest.
          accessibilityLabel={labels.title}
          accessibilityValue={{text: spokenValue}}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={spokenValue}
          aria-disabled={disabled}
          disabled={disabled}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.border}
          thumbTintColor={color}
          style={styles.slider}
        />
        {ends && (
          <View style={styles.ends}>
            {ends.map(end => (
              <Text key={end} variant="micro" tone="neutral">
                {end}
              </Text>
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: space.md},
  track: {marginTop: -space.md, paddingHorizontal: space.lg},
  slider: {height: TARGET},
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.xs,
  },
});
