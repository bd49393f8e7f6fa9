import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {errorText} from '../../i18n/errorText';
import {toFailure} from '../../store/failure';
import {Button} from '../Button';
import {CodeEntry} from './CodeEntry';
import {CODE_LENGTH} from './typedCode';

interface Props {
  label: string;
  hint?: string;
  submitLabel: string;
  oneTime?: boolean;
  /** A rejection is shown under the boxes. */
  onSubmit(code: string): Promise<unknown>;
}

/** Sends a code at its last digit. The button is for trying the same one again. */
export function CodeForm({submitLabel, onSubmit, ...entry}: Props) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [pending, setPending] = useState(false);

  async function submit(digits: string) {
    if (digits.length < CODE_LENGTH) {
      setError(shown => shown ?? t('fields.codeIncomplete'));
      return;
    }
    setError(undefined);
    setPending(true);
    try {
      await onSubmit(digits);
      haptics.play('success');
    } catch (failure) {
      haptics.play('error');
      setError(errorText(t, failure));
      if (toFailure(failure).code === 'wrong_code') {
        setCode('');
      }
    }
    setPending(false);
  }

  return (
    <>
      <CodeEntry
        {...entry}
        value={code}
        error={error}
        disabled={pending}
        onChange={digits => {
          setCode(digits);
          setError(undefined);
        }}
        onComplete={submit}
      />
      <Button
        label={submitLabel}
        pending={pending}
        onPress={() => submit(code)}
      />
    </>
  );
}
