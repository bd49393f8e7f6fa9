import {
  NICKNAME_MAX,
  PLATE_MAX,
  vehicleSettingsSchema,
  type VehicleSettings,
} from '@fobless/protocol';
import type {TFunction} from 'i18next';
import {phoneText, readPhone} from './phoneNumber';

/** The values that Vehicle Setup and Settings share, as they stand in a form. */
export interface VehicleFields {
  nickname: string;
  plate: string;
  sosPhone: string;
  smsWarnPhone: string;
  speedLimitKmh: number;
  proximityEnabled: boolean;
}

export type PhoneFieldName = 'sosPhone' | 'smsWarnPhone';

type Settings = Pick<VehicleSettings, keyof VehicleFields>;
type Errors = Partial<Record<keyof VehicleFields, string>>;

export const fieldsOf = (settings: Settings): VehicleFields => ({
  nickname: settings.nickname,
  plate: settings.plate ?? '',
  sosPhone: phoneText(settings.sosPhone),
  smsWarnPhone: phoneText(settings.smsWarnPhone),
  speedLimitKmh: settings.speedLimitKmh,
  proximityEnabled: settings.proximityEnabled,
});

/** Gives the settings to save, or null and each fault in the order of the form. */
export function readFields(
  fields: VehicleFields,
  region: string,
  t: TFunction,
): {settings: Settings | null; errors: Errors} {
  const errors: Errors = {};

  const line = (name: 'nickname' | 'plate', max: number) => {
    const {data} = vehicleSettingsSchema.shape[name].safeParse(fields[name]);
    if (!data && fields[name].trim().length > max) {
      errors[name] = t('fields.tooLong', {max});
    }
    return data ?? null;
  };
  const phone = (name: PhoneFieldName) => {
    const {e164, fault} = readPhone(fields[name], region);
    if (fault) {
      errors[name] = t(`fields.phoneFaults.${fault}`);
    }
    return e164;
  };

  const nickname = line('nickname', NICKNAME_MAX);
  if (!nickname) {
    errors.nickname ??= t('fields.nickname.missing');
  }
  const rest = {
    plate: line('plate', PLATE_MAX),
    sosPhone: phone('sosPhone'),
    smsWarnPhone: phone('smsWarnPhone'),
    speedLimitKmh: fields.speedLimitKmh,
    proximityEnabled: fields.proximityEnabled,
  };

  const valid = nickname && Object.keys(errors).length === 0;
  return {settings: valid ? {nickname, ...rest} : null, errors};
}
