import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {Car} from '../../components/car/Car';
import {CANVAS} from '../../components/car/shapes';
import {useTheme} from '../../theme';

const FIGURE = `M388 112h24c19 0 29 11 31 29l6 76c1 12-15 14-17 2l-4-42-1 62-5 118
  c-1 13-19 13-19 0l-3-104-3 104c0 13-18 13-19 0l-5-118-1-62-4 42
  c-2 12-18 10-17-2l6-76c2-18 12-29 31-29z`;
const WAVES = 'M462 208a52 52 0 0 1 0 56M482 194a76 76 0 0 1 0 84';

/** The owner at the car's door, with the phone in a pocket. */
export function AtTheDoor() {
  const {colors, tones} = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Car state={null} height={160} />
      <Svg width="100%" height="100%" viewBox={CANVAS} style={styles.owner}>
        <Ellipse cx={400} cy={368} rx={58} ry={9} fill={colors.border} />
        <G fill={tones.accent.vivid} stroke={colors.background} strokeWidth={5}>
          <Circle cx={400} cy={82} r={24} />
          <Path d={FIGURE} />
        </G>
        <Rect
          x={406}
          y={222}
          width={15}
          height={27}
          rx={4}
          fill={colors.onSolid}
        />
        <Path
          d={WAVES}
          fill="none"
          stroke={tones.good.vivid}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {width: '100%'},
  owner: {position: 'absolute'},
});
