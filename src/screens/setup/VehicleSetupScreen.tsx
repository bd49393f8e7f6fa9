import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/form/FieldError';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/page/Screen';
import {PermissionList} from '../../components/PermissionList';
import {Section} from '../../components/rows/Section';
import {
  NicknameField,
  PassiveEntryRow,
  PhoneField,
  PlateField,
  SpeedLimitRow,
} from '../../components/vehicleForm/Fields';
import {POCKET_PERMISSIONS} from '../../hooks/useAskInTurn';
import {useVehicle} from '../../hooks/useVehicle';
import {useSetupForm} from './useSetupForm';

export function VehicleSetupScreen() {
  const {t} = useTranslation();
  const {unitSerial} = useVehicle();
  const {form, lacksKey, failure, willAsk} = useSetupForm();
  return (
    <Screen title={t('setup.title')}>
      <Notice
        tone="good"
        icon="check-circle"
        title={t('setup.paired', {serial: unitSerial})}
        body={t('setup.lead')}
      />
      <FormikProvider value={form}>
        <NicknameField />
        <PlateField />
        <PhoneField name="sosPhone" />
        <Section note={lacksKey ? t('settings.needsKey') : undefined}>
          <SpeedLimitRow />
          {!lacksKey && <PassiveEntryRow />}
        </Section>
      </FormikProvider>
      {willAsk && (
        <PermissionList
          names={POCKET_PERMISSIONS}
          title={t('setup.permissions')}
          note={t('setup.permissionsNote')}
        />
      )}
      {failure ? <FieldError text={failure} /> : null}
      {/* Not pinned, so that the owner scrolls past the permissions before being asked for them. */}
      <Button
        label={t('common.save')}
        pending={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </Screen>
  );
}
