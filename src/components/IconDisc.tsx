import {StyleSheet, View} from 'react-native';
import {radius, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({icon, tone = 'primary', size = 36}: Props) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
