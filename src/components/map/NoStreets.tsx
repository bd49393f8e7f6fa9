import type {LatLon} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Text} from '../Text';
import {coordinatesText} from './position';

/** Stands in for the streets that a map cannot draw. One line, so that a moving car never resizes it. */
export function NoStreets({at}: {at: LatLon}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Text
        variant="label"
        selectable
        maxFontSizeMultiplier={1.5}
        style={styles.digits}>
        {coordinatesText(at)}
      </Text>
      <Text
        variant="caption"
        tone="neutral"
        numberOfLines={1}
        style={styles.note}>
        {t('map.noStreets')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  digits: {fontVariant: ['tabular-nums']},
  note: {flex: 1, textAlign: 'right'},
});
