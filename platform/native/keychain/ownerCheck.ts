import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type AuthenticationPrompt,
} from 'react-native-keychain';
import * as z from 'zod';
import type {
  OwnerCheck,
  OwnerCheckResult,
} from '../../../src/services/OwnerCheck';

const service = 'fobless.owner-check';
/** Android's other kinds of storage open with no prompt. */
const GUARDED_STORAGE = ['keychain', STORAGE_TYPE.AES_GCM];

const refusalSchema = z.object({code: z.enum(ERROR_CODE)});
const REFUSALS: Partial<Record<ERROR_CODE, OwnerCheckResult>> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'no_screen_lock',
};

/**
 * Android prompts at the write and iOS at the read. The item is new each time,
 * because a change of screen lock spoils an old one for good.
 */
async function passGuard(authenticationPrompt: AuthenticationPrompt) {
  const guard = {
    service,
    authenticationPrompt,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  };
  await resetGenericPassword({service});
  await setGenericPassword('fobless', 'owner', {
    ...guard,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  try {
    const item = await getGenericPassword(guard);
    return item && GUARDED_STORAGE.includes(item.storage);
  } finally {
    await resetGenericPassword({service});
  }
}

export const ownerCheck: OwnerCheck = {
  async confirm(prompt) {
    try {
      if (!(await isPasscodeAuthAvailable())) {
        return 'no_screen_lock';
      }
      return (await passGuard(prompt)) ? 'confirmed' : 'failed';
    } catch (error) {
      const refusal = refusalSchema.safeParse(error).data;
      return (refusal && REFUSALS[refusal.code]) ?? 'failed';
    }
  },
};
