import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useToast} from '../../../components/toast/useToast';
import {useServices} from '../../../hooks/useServices';
import {errorText} from '../../../i18n/errorText';
import type {TextFile} from '../../../services/FileShare';

interface Props {
  label: string;
  variant: 'outlined' | 'floating';
  makeFile(): TextFile | Promise<TextFile>;
}

export function ShareButton({makeFile, ...button}: Props) {
  const {t} = useTranslation();
  const {files} = useServices();
  const toast = useToast();
  const [pending, setPending] = useState(false);

  const share = async () => {
    setPending(true);
    try {
      await files.share(await makeFile());
    } catch (error) {
      toast({
        tone: 'danger',
        text: t('trips.shareFailed'),
        detail: errorText(t, error),
      });
    } finally {
      setPending(false);
    }
  };

  return (
    <IconButton
      {...button}
      icon={pending ? 'timer-sand' : 'export-variant'}
      disabled={pending}
      onPress={share}
    />
  );
}
