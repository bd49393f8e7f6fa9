import type {Vehicle} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useKeyStatus} from '../hooks/useCarState';
import {Notice} from './Notice';

export const useLacksKey = ({id}: Vehicle): boolean =>
  ['missing', 'not_recognised'].includes(useKeyStatus(id));

/** Says what a phone without a key means on this screen, and offers pairing. */
export function NoKeyNotice({vehicle, body}: {vehicle: Vehicle; body: string}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Notice
      tone="caution"
      icon="key-remove"
      title={t('home.key.missing.title')}
      body={body}
      action={{
        label: t('home.key.missing.fix'),
        onPress: () => navigate('PairUnit', {serial: vehicle.unitSerial}),
      }}
    />
  );
}
