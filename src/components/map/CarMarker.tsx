import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme, type Tone} from '../../theme';
import {Pin} from './Pin';

const SIZE = 64;

interface Props {
  /** Null draws no pointer. */
  heading: number | null;
  tone?: Tone;
}

export const CarMarker = memo(({heading, tone = 'primary'}: Props) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const turn = {transform: [{rotate: `${heading ?? 0}deg`}]};
  return (
    <View style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, turn]}>
        <Svg width={SIZE} height={SIZE} viewBox="-32 -32 64 64" aria-hidden>
          <Circle r={28} fill={tones[tone].vivid} opacity={0.14} />
          {heading !== null && (
            <Path
              d="M0 -30L11 -14H-11Z"
              fill={tones[tone].solid}
              stroke={colors.onSolid}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <Pin label={t('map.carMarker')} icon="car" tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
