import type {StackScreenProps} from '@react-navigation/stack';
import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeForm} from '../../components/form/CodeForm';
import {IconDisc} from '../../components/IconDisc';
import {Lead} from '../../components/page/Lead';
import {Screen} from '../../components/page/Screen';
import type {SignInRoutes} from '../../navigation/routes';
import {useSignInWithCodeMutation} from '../../store/api/sessionApi';
import {ResendButton} from './ResendButton';

export function SignInCodeScreen({
  route,
}: StackScreenProps<SignInRoutes, 'SignInCode'>) {
  const {t} = useTranslation();
  const {email} = route.params;
  const [signIn] = useSignInWithCodeMutation();
  const [mails, countMail] = useReducer((count: number) => count + 1, 1);
  return (
    <Screen title={t('signIn.code.title')}>
      <Lead
        title={t('signIn.code.heading')}
        body={t('signIn.code.body', {email})}>
        <IconDisc icon="email-open-outline" size={64} />
      </Lead>
      <CodeForm
        key={mails}
        oneTime
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint')}
        submitLabel={t('common.continue')}
        onSubmit={code => signIn({email, code}).unwrap()}
      />
      <ResendButton email={email} onSent={countMail} />
    </Screen>
  );
}
