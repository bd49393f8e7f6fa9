import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notice} from '../../components/Notice';
import {usePermissions} from '../../hooks/usePermissions';
import {useVehicle} from '../../hooks/useVehicle';
import type {KeyReadiness} from '../../store/cars/keyReadiness';

export type HomeNotice = ComponentProps<typeof Notice>;

const LOOKS = {
  missing: {icon: 'key-remove', tone: 'caution'},
  not_recognised: {icon: 'key-alert', tone: 'danger'},
  permission: {icon: 'bluetooth-off', tone: 'caution'},
  bluetooth_off: {icon: 'bluetooth-off', tone: 'caution'},
  passive_off: {icon: 'key-wireless', tone: 'neutral'},
  background: {icon: 'cellphone-lock', tone: 'caution'},
} as const;

/** Why the phone key is not ready, with the way to put it right. */
export function useKeyNotice(readiness: KeyReadiness): HomeNotice | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {statuses, allow} = usePermissions();
  const {unitSerial: serial} = useVehicle();

  if (
    readiness === 'ready' ||
    readiness === 'checking' ||
    readiness === 'service_mode'
  ) {
    return null;
  }

  const pair = () => navigation.navigate('PairUnit', {serial});
  const permit = (name: 'bluetooth' | 'background', ask: string) => ({
    label: statuses[name] === 'blocked' ? t('common.openSettings') : ask,
    onPress: () => allow(name),
  });
  const fixes = {
    missing: {label: t('home.key.missing.fix'), onPress: pair},
    not_recognised: {label: t('home.key.not_recognised.fix'), onPress: pair},
    permission: permit('bluetooth', t('home.key.permission.fix')),
    background: permit('background', t('home.key.background.fix')),
    bluetooth_off: undefined,
    passive_off: {
      label: t('home.key.passive_off.fix'),
      onPress: () =>
        navigation.navigate('Tabs', {
          screen: 'Settings',
          params: {focus: 'proximityEnabled'},
        }),
    },
  };

  return {
    ...LOOKS[readiness],
    title: t(`home.key.${readiness}.title`),
    body: t(`home.key.${readiness}.body`),
    action: fixes[readiness],
  };
}
