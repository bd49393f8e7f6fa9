import {PASSWORD_LENGTH, passwordSchema} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/page/Screen';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useSession} from '../../hooks/useSession';
import {useDiscardGuard} from '../../navigation/useDiscardGuard';
import {useSetPasswordMutation} from '../../store/api/accountApi';

export function PasswordScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showOutcome = useOutcomeToast();
  const {user} = useSession();
  const [setPassword] = useSetPasswordMutation();

  const formik = useFormik({
    initialValues: {password: ''},
    validate({password}) {
      const [issue] = passwordSchema.safeParse(password).error?.issues ?? [];
      const fault = issue?.code === 'too_big' ? 'tooLong' : 'tooShort';
      return (
        issue && {password: t(`account.password.${fault}`, PASSWORD_LENGTH)}
      );
    },
    async onSubmit(values) {
      const saved = await showOutcome(setPassword(values), {
        done: t('account.password.saved'),
        failed: t('account.password.failed'),
      });
      if (saved && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  useDiscardGuard(formik.dirty && !formik.isSubmitting);

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t(`account.password.${user?.hasPassword ? 'change' : 'set'}`)}
        subtitle={user?.email}
        footer={
          <Button
            label={t('account.password.save')}
            pending={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        }>
        <FormField
          secret
          name="password"
          icon="lock-outline"
          label={t('account.password.label')}
          hint={t('account.password.hint', PASSWORD_LENGTH)}
          autoComplete="new-password"
          passwordRules={`minlength: ${PASSWORD_LENGTH.min};`}
          returnKeyType="done"
          onSubmitEditing={formik.submitForm}
        />
        <Notice
          icon="cellphone-lock"
          title={t('account.password.others')}
          body={t('account.password.othersBody')}
        />
      </Screen>
    </FormikProvider>
  );
}
