import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/toast/useToast';
import {phoneText} from '../../components/vehicleForm/phoneNumber';
import {useAppDispatch} from '../../hooks/useStore';
import {useVehicle} from '../../hooks/useVehicle';
import {raiseSos} from '../../store/sos/raiseSos';

export function useSos(): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {id, sosPhone: phone} = useVehicle();

  return async () => {
    if (!phone) {
      navigation.navigate('Tabs', {
        screen: 'Settings',
        params: {focus: 'sosPhone'},
      });
    } else if (await dispatch(raiseSos(id, phone))) {
      toast({
        tone: 'caution',
        icon: 'phone',
        text: t('home.sos.dialing', {phone: phoneText(phone)}),
        detail: t('home.sos.dialingDetail'),
      });
    } else {
      toast({
        tone: 'danger',
        text: t('home.sos.noDialer'),
        detail: t('home.sos.noDialerDetail', {phone: phoneText(phone)}),
      });
    }
  };
}
