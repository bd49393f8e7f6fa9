import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useLacksKey} from '../../components/NoKeyNotice';
import {
  fieldsOf,
  readFields,
  type VehicleFields,
} from '../../components/vehicleForm/vehicleFields';
import {POCKET_PERMISSIONS, useAskInTurn} from '../../hooks/useAskInTurn';
import {useLocale} from '../../hooks/useLocale';
import {useVehicle} from '../../hooks/useVehicle';
import {errorText} from '../../i18n/errorText';
import {vehicleStack} from '../../navigation/entrances';
import {useDiscardGuard} from '../../navigation/useDiscardGuard';
import {useSaveSettingsMutation} from '../../store/api/vehicleApi';

export function useSetupForm() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicle = useVehicle();
  const lacksKey = useLacksKey(vehicle);
  const {region} = useLocale();
  const pocket = useAskInTurn(POCKET_PERMISSIONS);
  const [save, {error, isSuccess}] = useSaveSettingsMutation();

  const form = useFormik<VehicleFields>({
    initialValues: {...fieldsOf(vehicle), nickname: '', proximityEnabled: true},
    validate: fields => readFields(fields, region, t).errors,
    async onSubmit(fields) {
      const {settings} = readFields(fields, region, t);
      // Saved first: a system prompt may send the owner out of the app.
      const {data: saved} = await save({
        vehicleId: vehicle.id,
        ...settings,
        ...(lacksKey && {proximityEnabled: vehicle.proximityEnabled}),
      });
      if (saved) {
        await pocket.ask();
        navigation.reset(vehicleStack(saved));
      }
    },
  });
  useDiscardGuard(form.dirty && !isSuccess);

  return {
    form,
    lacksKey,
    failure: error && errorText(t, error),
    willAsk: pocket.anyOpen || pocket.asking,
  };
}
