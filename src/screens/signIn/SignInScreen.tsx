import {FormikProvider} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/form/FieldError';
import {FormField} from '../../components/form/FormField';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/page/Screen';
import {Text} from '../../components/Text';
import {useSession} from '../../hooks/useSession';
import {makeStyles, space} from '../../theme';
import {useSignInForm} from './useSignInForm';
import {Welcome} from './Welcome';

/** With an expired session it signs in to the same account, whose keys this phone holds. */
export function SignInScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {user} = useSession();
  const {form, byPassword, byMail} = useSignInForm(user?.email);
  const password = useRef<TextInput>(null);

  return (
    <Screen
      title={t(user ? 'signIn.again.title' : 'common.appName')}
      leading={user ? undefined : <Logo size={36} />}>
      <FormikProvider value={form}>
        {user ? (
          <Notice
            icon="account-outline"
            title={user.email}
            body={t('signIn.again.body')}
          />
        ) : (
          <>
            <Welcome />
            <FormField
              name="email"
              icon="email-outline"
              label={t('signIn.email')}
              placeholder={t('signIn.emailExample')}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="username"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => password.current?.focus()}
            />
          </>
        )}
        <FormField
          secret
          ref={password}
          name="password"
          icon="lock-outline"
          label={t('signIn.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={byPassword.submit}
        />
      </FormikProvider>
      {byPassword.failure ? <FieldError text={byPassword.failure} /> : null}
      <Button
        label={t('signIn.submit')}
        pending={byPassword.pending}
        onPress={byPassword.submit}
      />

      <View style={styles.byMail}>
        <Text center variant="caption" tone="neutral">
          {t(user ? 'signIn.again.mailHint' : 'signIn.mailHint')}
        </Text>
        {byMail.failure ? <FieldError text={byMail.failure} /> : null}
        <Button
          variant="secondary"
          icon="email-fast-outline"
          label={t('signIn.mail')}
          pending={byMail.pending}
          onPress={byMail.submit}
        />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({colors}) => ({
  byMail: {
    gap: space.md,
    marginTop: space.xs,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
