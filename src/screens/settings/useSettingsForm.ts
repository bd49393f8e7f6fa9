import type {Vehicle} from '@fobless/protocol';
import {useFormik} from 'formik';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useToast} from '../../components/toast/useToast';
import {readFields} from '../../components/vehicleForm/vehicleFields';
import {useConnection} from '../../hooks/useConnection';
import {useLocale} from '../../hooks/useLocale';
import {useServices} from '../../hooks/useServices';
import {useThresholds} from '../../hooks/useThresholds';
import {useSaveSettingsMutation} from '../../store/api/vehicleApi';
import {
  keepEdits,
  thresholdsOf,
  valuesOf,
  vehicleChanges,
  type SettingsValues,
} from './settingsValues';

export function useSettingsForm(vehicle: Vehicle) {
  const {t} = useTranslation();
  const toast = useToast();
  const {haptics} = useServices();
  const {region} = useLocale();
  const {thresholds, calibrated, calibrate} = useThresholds(vehicle);
  const [saveSettings] = useSaveSettingsMutation();
  const [error, setError] = useState<unknown>();
  const calibration = calibrated ? thresholds : null;
  const saved = useMemo(
    () => valuesOf(vehicle, calibration),
    [vehicle, calibration],
  );

  async function send(values: SettingsValues) {
    const {settings} = readFields(values, region, t);
    const changes = settings ? vehicleChanges(vehicle, settings, values) : {};
    return Object.keys(changes).length === 0
      ? {data: vehicle, error: undefined}
      : saveSettings({vehicleId: vehicle.id, ...changes});
  }

  const formik = useFormik<SettingsValues>({
    initialValues: saved,
    validate: values => readFields(values, region, t).errors,
    async onSubmit(values, {setValues}) {
      const own = values.calibrated ? thresholdsOf(values) : null;
      if (own && !shallowEqual(own, calibration)) {
        calibrate(own);
      }
      const {data: stored, error: failure} = await send(values);
      setError(failure);
      if (!stored) {
        return haptics.play('error');
      }
      await setValues(now => keepEdits(now, values, valuesOf(stored, own)));
      Keyboard.dismiss();
      toast({text: t('common.saved')});
    },
  });

  const {setValues} = formik;
  const shown = useRef(saved);
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = saved;
    if (!shallowEqual(before, saved)) {
      void setValues(now => keepEdits(now, before, saved));
    }
  }, [saved, setValues]);

  // A failure is old news once the owner edits again or the connection is back.
  const online = useConnection() === 'online';
  useEffect(() => setError(undefined), [formik.values]);
  useEffect(() => {
    if (online) {
      setError(undefined);
    }
  }, [online]);

  return {
    formik,
    error,
    dirty: !shallowEqual(formik.values, saved),
    discard: () => formik.resetForm({values: saved}),
  };
}
