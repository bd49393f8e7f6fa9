import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {useShortScreen} from '../useShortScreen';

const [WIDTH, HEIGHT] = [220, 150];

/** A road sign that carries an icon, in a small landscape. */
export function Scene({icon, tone}: {icon: IconName; tone: Tone}) {
  const {colors, tones} = useTheme();
  const scale = useShortScreen() ? 0.72 : 1;
  const land = tones[tone === 'neutral' ? tone : 'accent'];
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M58.5 134a76 76 0 1 1 103 0z" fill={land.tint} />
        <G fill={colors.border}>
          <Path d="M14 62a8 8 0 0 1 3-15.4 12 12 0 0 1 23-1.5 8.5 8.5 0 0 1 3 16.9z" />
          <Path d="M172 38a6 6 0 0 1 2-11.7 9.5 9.5 0 0 1 18.4-1 6.4 6.4 0 0 1 2 12.7z" />
        </G>
        <G fill={land.vivid} opacity={0.22}>
          <Path d="M46 134a13 13 0 0 1 17-12.4 15 15 0 0 1 27 12.4z" />
          <Ellipse cx={172} cy={106} rx={12} ry={18} />
        </G>
        <G stroke={colors.outline} strokeWidth={2} strokeLinecap="round">
          <Path d="M172 134v-26m0 12 5-6M34 134h152M18 134h8M194 134h8" />
          <Path d="M64 145h20m16 0h20m16 0h20" opacity={0.45} />
        </G>
        <Rect x={107.5} y={96} width={5} height={38} fill={colors.outline} />
        <Circle cx={110} cy={64} r={38} fill={colors.card} />
        <Circle
          cx={110}
          cy={64}
          r={33}
          fill="none"
          stroke={tones[tone].vivid}
          strokeWidth={3}
        />
      </Svg>
      <View style={[styles.icon, {top: 47 * scale}]}>
        <Icon name={icon} tone={tone} size={34 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute', alignSelf: 'center'},
});
