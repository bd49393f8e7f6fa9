import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/toast/useToast';
import {useServices} from '../hooks/useServices';
import {useSession} from '../hooks/useSession';
import {errorText} from '../i18n/errorText';
import {useSignInWithLinkMutation} from '../store/api/sessionApi';
import {signInToken} from './signInToken';

/** Signs in with the e-mailed link. An owner who is signed in stays in their account. */
export function useSignInLink(): void {
  const {t} = useTranslation();
  const {links, crashes} = useServices();
  const {status, user} = useSession();
  const toast = useToast();
  const [signIn, {isLoading}] = useSignInWithLinkMutation();

  const open = useEffectEvent(async (url: string | null) => {
    const token = url && signInToken(url);
    if (!token || isLoading) {
      return;
    }
    if (user && status === 'active') {
      toast({
        tone: 'accent',
        text: t('signIn.link.already', {email: user.email}),
        detail: t('signIn.link.signOutFirst'),
      });
      return;
    }
    toast({tone: 'accent', icon: 'login', text: t('signIn.link.working')});
    const {error} = await signIn({token});
    toast(
      error
        ? {
            tone: 'danger',
            text: t('signIn.link.failed'),
            detail: errorText(t, error),
          }
        : {text: t('signIn.link.done')},
    );
  });

  useEffect(() => {
    links.initial().then(
      url => open(url),
      error => crashes.capture(error),
    );
    return links.onOpen(url => open(url));
  }, [links, crashes]);
}
