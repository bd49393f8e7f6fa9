import {fromKm, SPEED_LIMIT_KMH, toKm} from '@fobless/protocol';
import {useField} from 'formik';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {FormField} from '../form/FormField';
import {SliderRow} from '../rows/SliderRow';
import {SwitchRow} from '../rows/SwitchRow';
import type {PhoneFieldName} from './vehicleFields';

const SPEED_STEP = 5;

export function NicknameField() {
  const {t} = useTranslation();
  return (
    <FormField
      name="nickname"
      icon="car-outline"
      label={t('fields.nickname.label')}
      placeholder={t('fields.nickname.placeholder')}
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

export function PlateField() {
  const {t} = useTranslation();
  return (
    <FormField
      name="plate"
      icon="card-text-outline"
      label={t('fields.plate')}
      placeholder={t('fields.optional')}
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

export function PhoneField(props: {
  name: PhoneFieldName;
  ref?: Ref<TextInput>;
}) {
  const {t} = useTranslation();
  return (
    <FormField
      {...props}
      icon={
        props.name === 'sosPhone' ? 'phone-outline' : 'message-text-outline'
      }
      label={t(`fields.${props.name}.label`)}
      hint={t(`fields.${props.name}.hint`)}
      placeholder={t('fields.optional')}
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="done"
    />
  );
}

/** Moves in round steps of the owner's unit, and stores whole km/h. */
export function SpeedLimitRow() {
  const {t} = useTranslation();
  const {distanceUnit, speed} = useFormat();
  const [{value}, , {setValue}] = useField<number>('speedLimitKmh');
  const steps = (kmh: number) => fromKm(kmh, distanceUnit) / SPEED_STEP;
  const min = Math.ceil(steps(SPEED_LIMIT_KMH.min)) * SPEED_STEP;
  const max = Math.floor(steps(SPEED_LIMIT_KMH.max)) * SPEED_STEP;
  const asKmh = (shown: number) => Math.round(toKm(shown, distanceUnit));
  return (
    <SliderRow
      icon="speedometer"
      title={t('fields.speedLimit.label')}
      detail={t('fields.speedLimit.hint')}
      valueText={speed(value)}
      value={Math.round(fromKm(value, distanceUnit))}
      min={min}
      max={max}
      step={SPEED_STEP}
      ends={[speed(asKmh(min)), speed(asKmh(max))]}
      onChange={shown => setValue(asKmh(shown), false)}
    />
  );
}

export function PassiveEntryRow({disabled}: {disabled?: boolean}) {
  const {t} = useTranslation();
  const [{value}, , {setValue}] = useField<boolean>('proximityEnabled');
  return (
    <SwitchRow
      icon="key-wireless"
      title={t('fields.passiveEntry.label')}
      detail={t('fields.passiveEntry.hint')}
      value={value}
      disabled={disabled}
      onChange={on => setValue(on, false)}
    />
  );
}
