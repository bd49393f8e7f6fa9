import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {space, useTheme} from '../../theme';
import {Text} from '../Text';
import {FieldFrame, type FieldTexts} from './FieldFrame';
import {CODE_LENGTH, typedCode} from './typedCode';
import {useFieldOutline} from './useFieldOutline';

interface Props extends FieldTexts {
  value: string;
  onChange(code: string): void;
  onComplete?(code: string): void;
  /** The system may offer it from a message. */
  oneTime?: boolean;
  /** Typing is ignored. The keyboard stays up, for the next try. */
  disabled?: boolean;
}

/** Boxes drawn under one unseen input, so that paste, autofill and screen readers work. */
export function CodeEntry({
  value,
  onChange,
  onComplete,
  oneTime,
  disabled,
  ...texts
}: Props) {
  const outline = useFieldOutline(texts.error);
  const {dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  const change = (text: string) => {
    const code = typedCode(text, value);
    if (disabled || code === value) {
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete?.(code);
    }
  };

  return (
    <FieldFrame {...texts} focused={focused}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View key={index} style={[styles.box, outline(index === cursor)]}>
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={texts.label}
          aria-invalid={!!texts.error}
          inputMode="numeric"
          autoComplete={oneTime ? 'one-time-code' : 'off'}
          keyboardAppearance={dark ? 'dark' : 'light'}
          selectionColor="transparent"
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: space.sm},
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
  },
  // iOS passes no touch to a view below 0.01 opacity. Tiny text keeps a tap's caret at the end.
  input: {opacity: 0.02, color: 'transparent', fontSize: 1},
});
