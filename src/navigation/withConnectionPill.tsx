import type {NavigationState} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../hooks/useConnection';
import {useSession} from '../hooks/useSession';
import {ConnectionPill, type Trouble} from './ConnectionPill';

type Props = PropsWithChildren<{
  state: NavigationState;
  navigation: {navigate(name: 'SignIn'): void};
}>;

function ConnectionLayout({state, navigation, children}: Props) {
  const {t} = useTranslation();
  const connection = useConnection();
  const {status} = useSession();
  const signingIn = state.routes.some(({name}) => name === 'SignIn');

  let trouble: Trouble | null = null;
  if (connection === 'offline') {
    trouble = {
      icon: 'wifi-off',
      tone: 'neutral',
      text: t('common.noConnection'),
    };
  } else if (status === 'expired' && !signingIn) {
    trouble = {
      icon: 'account-alert-outline',
      tone: 'caution',
      text: t('signIn.again.offer'),
      onPress: () => navigation.navigate('SignIn'),
    };
  }
  return <ConnectionPill trouble={trouble}>{children}</ConnectionPill>;
}

/** A navigator layout: says on every screen when the server cannot be used, and why. */
export const withConnectionPill = (props: Props) => (
  <ConnectionLayout {...props} />
);
