import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useToast} from '../../components/toast/useToast';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {errorText} from '../../i18n/errorText';
import {useRequestSignInMailMutation} from '../../store/api/sessionApi';

/** Time for a mail to arrive, so that an impatient owner does not use up the allowance. */
const WAIT_MS = 30_000;

export function ResendButton({email, onSent}: {email: string; onSent(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [requestMail, {isLoading}] = useRequestSignInMailMutation();
  const leftMs = sentAt + WAIT_MS - now;

  async function resend() {
    const {error} = await requestMail({email});
    if (error) {
      toast({tone: 'danger', text: errorText(t, error)});
    } else {
      toast({text: t('signIn.code.resent')});
      setSentAt(now);
      onSent();
    }
  }

  return leftMs > 0 ? (
    <Text center tone="neutral" style={styles.wait}>
      {t('signIn.code.resendIn', {time: format.countdown(leftMs)})}
    </Text>
  ) : (
    <Button
      variant="plain"
      label={t('signIn.code.resend')}
      pending={isLoading}
      onPress={resend}
    />
  );
}

const styles = StyleSheet.create({
  wait: {paddingVertical: 14, fontVariant: ['tabular-nums']},
});
