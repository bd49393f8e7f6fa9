import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';

export function BackButton({floating}: {floating?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={floating ? 'floating' : 'outlined'}
      onPress={navigation.goBack}
    />
  );
}
