import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {PhoneDot} from '../../components/map/PhoneDot';
import {Pin} from '../../components/map/Pin';
import {compassPoint} from '../../components/map/position';
import {fonts, useTheme} from '../../theme';
import type {Way} from './wayToCar';

const DRAWN_SIZE = 300;
const RIM = 124;

function polar(degrees: number, reach: number) {
  const radians = (degrees * Math.PI) / 180;
  return {x: reach * Math.sin(radians), y: -reach * Math.cos(radians)};
}

const TICKS = Array.from({length: 72}, (_, index) => {
  const from = polar(index * 5, RIM - 5);
  const to = polar(index * 5, RIM - (index % 9 === 0 ? 17 : 10));
  return `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
}).join('');

/** A north-up compass rose, with the owner at its centre. The words under it say the same. */
export function Dial({way}: {way?: Way}) {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const size = Math.min(DRAWN_SIZE, useWindowDimensions().height * 0.32);
  const bearing = way?.bearing ?? null;
  const car = polar(bearing ?? 0, bearing === null ? 0 : size * 0.28);
  const atCar = {transform: [{translateX: car.x}, {translateY: car.y}]};
  return (
    <View style={styles.dial} aria-hidden>
      <Svg width={size} height={size} viewBox="-150 -150 300 300">
        <Circle r={RIM} fill={colors.sunken} stroke={colors.border} />
        <Circle r={84} fill={colors.card} stroke={colors.border} />
        <Circle r={42} fill="none" stroke={colors.border} />
        <Path d={TICKS} stroke={colors.outline} strokeLinecap="round" />
        {[0, 90, 180, 270].map(degrees => (
          <Text
            key={degrees}
            {...polar(degrees, RIM + 15)}
            dy={6}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={16}
            fill={degrees === 0 ? colors.text : colors.muted}>
            {t(`map.compass.${compassPoint(degrees)}`)}
          </Text>
        ))}
        {bearing !== null && (
          <G transform={`rotate(${bearing})`}>
            <Path
              d={`M0 0L-42.4 -116.5A${RIM} ${RIM} 0 0 1 42.4 -116.5Z`}
              fill={tones.accent.vivid}
              opacity={0.16}
            />
            <Path
              d="M0 0V-84"
              stroke={tones.accent.vivid}
              strokeWidth={4}
              strokeDasharray="0.1 9"
              strokeLinecap="round"
            />
          </G>
        )}
      </Svg>
      <View style={styles.mark}>
        <PhoneDot />
      </View>
      {way && (
        <View style={[styles.mark, atCar]}>
          <Pin
            label={t('map.carMarker')}
            icon="car"
            tone="primary"
            size={20 + size / 12}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center'},
  mark: {position: 'absolute'},
});
