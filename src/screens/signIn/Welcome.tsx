import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Car} from '../../components/car/Car';
import {Text} from '../../components/Text';
import {useShortScreen} from '../../components/useShortScreen';
import {space} from '../../theme';

export function Welcome() {
  const {t} = useTranslation();
  const roomy = !useShortScreen();
  return (
    <View style={styles.welcome}>
      {roomy && <Car state={{locked: false}} height={150} />}
      <Text
        center={roomy}
        role="heading"
        aria-level={2}
        variant={roomy ? 'display' : 'title'}>
        {t('signIn.headline')}
      </Text>
      <Text center={roomy} tone="neutral">
        {t('signIn.lead')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {flexGrow: 1, justifyContent: 'center', gap: space.xs},
});
