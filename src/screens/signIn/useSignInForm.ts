import {emailSchema} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useFormik, type FormikErrors} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {errorText} from '../../i18n/errorText';
import {
  useRequestSignInMailMutation,
  useSignInWithPasswordMutation,
} from '../../store/api/sessionApi';
import {toFailure} from '../../store/failure';

type Method = 'password' | 'mail';

/** One form with two ways to send it. The mail needs no password. */
export function useSignInForm(knownEmail = '') {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [signIn] = useSignInWithPasswordMutation();
  const [requestMail] = useRequestSignInMailMutation();
  const method = useRef<Method>('password');

  const form = useFormik({
    initialValues: {email: knownEmail, password: ''},

    validate(values) {
      const errors: FormikErrors<typeof values> = {};
      if (!emailSchema.safeParse(values.email).success) {
        errors.email = t(
          values.email.trim() ? 'signIn.emailInvalid' : 'signIn.emailMissing',
        );
      }
      if (method.current === 'password' && !values.password) {
        errors.password = t('signIn.passwordMissing');
      }
      return errors;
    },

    async onSubmit({password, ...typed}, {setFieldError, setStatus}) {
      const email = emailSchema.parse(typed.email);
      try {
        if (method.current === 'password') {
          await signIn({email, password}).unwrap();
        } else {
          await requestMail({email}).unwrap();
          navigation.navigate('SignInCode', {email});
        }
      } catch (error) {
        if (toFailure(error).code === 'wrong_credentials') {
          setFieldError('password', errorText(t, error));
        } else {
          setStatus(errorText(t, error));
        }
      }
    },
  });

  const by = (chosen: Method) => {
    const last = method.current === chosen;
    return {
      pending: last && form.isSubmitting,
      /** Why it failed, when no field is at fault. */
      failure: last ? (form.status as string | undefined) : undefined,
      submit() {
        if (!form.isSubmitting) {
          method.current = chosen;
          form.setStatus(undefined);
          form.handleSubmit();
        }
      },
    };
  };

  return {form, byPassword: by('password'), byMail: by('mail')};
}
