import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {FieldError} from './FieldError';
import {KeepInViewContext} from './useKeepInView';

export interface FieldTexts {
  label: string;
  error?: string;
  hint?: string;
}

interface Props extends FieldTexts {
  focused: boolean;
  children: ReactNode;
}

/** The label over an input, and its error or hint under it. */
export function FieldFrame({label, error, hint, focused, children}: Props) {
  const frame = useRef<View>(null);
  const keepInView = useContext(KeepInViewContext);

  useEffect(() => {
    if (focused) {
      keepInView(frame.current);
      return () => keepInView(null);
    }
  }, [focused, error, keepInView]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}});
