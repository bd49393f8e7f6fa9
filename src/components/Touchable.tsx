import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useServices} from '../hooks/useServices';
import {TARGET} from '../theme';

interface Props extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  onPress?(): void;
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({onPress, haptic, disabled, style, ...rest}: Props) {
  const {haptics} = useServices();
  const press = () => {
    if (haptic) {
      haptics.play('tap');
    }
    onPress?.();
  };
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [
        styles.target,
        disabled && !rest['aria-busy'] && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
