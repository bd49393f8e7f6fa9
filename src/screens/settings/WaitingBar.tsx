import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import {space} from '../../theme';

/** The bar can stay for days, so large text may not let it crowd out the page. */
const MOST_GROWTH = 1.15;

/** Takes the Save button's place, where it is seen however far the page is scrolled. */
export function WaitingBar() {
  const {t} = useTranslation();
  return (
    <View role="status" style={styles.bar}>
      <IconDisc icon="car-clock" tone="caution" />
      <View style={styles.texts}>
        <Text variant="strong" maxFontSizeMultiplier={MOST_GROWTH}>
          {t('waiting.title')}
        </Text>
        <Text
          variant="caption"
          tone="neutral"
          maxFontSizeMultiplier={MOST_GROWTH}>
          {t('waiting.body')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  texts: {flex: 1},
});
