import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props extends ViewProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({label, icon, tone = 'neutral', style, ...rest}: Props) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View {...rest} style={[styles.chip, {backgroundColor}, style]}>
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: space.md - 2,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1},
});
