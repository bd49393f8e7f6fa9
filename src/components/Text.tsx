import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {typeScale, useTheme, type TextVariant, type Tone} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
}

/** Type that is already large grows less with the phone's text size, as the systems' own does. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
};

export function Text({variant = 'body', tone, center, style, ...rest}: Props) {
  const {colors, tones} = useTheme();
  const color = tone ? tones[tone].ink : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      {...rest}
      style={[styles[variant], {color}, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({...typeScale, center: {textAlign: 'center'}});
