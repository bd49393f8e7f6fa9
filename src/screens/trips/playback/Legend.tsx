import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, type PathProps} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {space, useTheme} from '../../../theme';

function Key({label, ...line}: PathProps & {label: string}) {
  return (
    <View style={styles.key}>
      <Svg width={23} height={6} aria-hidden>
        <Path d="M2 3H21" strokeLinecap="round" {...line} />
      </Svg>
      <Text variant="micro" tone="neutral">
        {label}
      </Text>
    </View>
  );
}

export function Legend() {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <View style={styles.legend}>
      <Key
        label={t('playback.legendOver')}
        stroke={tones.danger.vivid}
        strokeWidth={4}
      />
      <Key
        label={t('playback.legendLimit')}
        stroke={colors.muted}
        strokeDasharray="3 5"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
