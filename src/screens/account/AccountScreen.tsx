import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/page/Screen';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {Text} from '../../components/Text';
import {useSession} from '../../hooks/useSession';
import {Leaving} from './Leaving';
import {Preferences} from './Preferences';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  return (
    <Screen title={t('account.title')}>
      <OfflineNotice text={t('account.offline')} />
      {user && (
        <Section>
          <Row icon="email" title={t('account.email')} detail={user.email} />
          <Row
            icon="form-textbox-password"
            title={t(`account.password.${user.hasPassword ? 'change' : 'set'}`)}
            detail={
              user.hasPassword ? undefined : t('account.password.setDetail')
            }
            onPress={() => navigation.navigate('Password')}
          />
        </Section>
      )}
      <Preferences />
      <Leaving />
      <Text center selectable variant="caption" tone="neutral">
        {t('account.credit')}
      </Text>
    </Screen>
  );
}
