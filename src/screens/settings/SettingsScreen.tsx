import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/rows/Section';
import {
  NicknameField,
  PhoneField,
  PlateField,
  SpeedLimitRow,
} from '../../components/vehicleForm/Fields';
import {useWaitingForCar} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';
import {AlertSwitches} from './AlertSwitches';
import {MoreSettings} from './MoreSettings';
import {PhoneKeySettings} from './PhoneKeySettings';
import {SaveBar} from './SaveBar';
import {useFocusParam} from './useFocusParam';
import {useLeaveGuard} from './useLeaveGuard';
import {useSettingsForm} from './useSettingsForm';
import {WaitingBar} from './WaitingBar';

export function SettingsScreen() {
  const {t} = useTranslation();
  const vehicle = useVehicle();
  const waiting = useWaitingForCar(vehicle);
  const {formik, dirty, error, discard} = useSettingsForm(vehicle);
  const {focus, scrollRef, pageRef, keyRef, sosRef, sosInputRef} =
    useFocusParam();
  useLeaveGuard(dirty && !formik.isSubmitting, discard);

  const footer = dirty ? (
    <SaveBar
      error={error}
      saving={formik.isSubmitting}
      onSave={formik.submitForm}
      onDiscard={discard}
    />
  ) : (
    waiting && <WaitingBar />
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        tab
        title={t('tabs.Settings')}
        subtitle={vehicle.nickname}
        scrollRef={scrollRef}
        footer={footer}>
        <View ref={pageRef} collapsable={false} style={styles.page}>
          <OfflineNotice text={t('settings.offline')} />
          <Section
            title={t('settings.car')}
            note={t('settings.unit', {serial: vehicle.unitSerial})}>
            <View style={styles.fields}>
              <NicknameField />
              <PlateField />
            </View>
          </Section>
          <View ref={keyRef} collapsable={false}>
            <PhoneKeySettings />
          </View>
          <View ref={sosRef} collapsable={false}>
            <Section title={t('settings.emergency')}>
              <View style={styles.fields}>
                {focus === 'sosPhone' && vehicle.sosPhone === null && (
                  <Notice
                    tone="caution"
                    icon="phone-alert"
                    title={t('settings.sosNeeded')}
                    body={t('settings.sosNeededBody')}
                  />
                )}
                <PhoneField name="sosPhone" ref={sosInputRef} />
              </View>
            </Section>
          </View>
          <Section title={t('settings.speed')}>
            <SpeedLimitRow />
            <View style={styles.fields}>
              <PhoneField name="smsWarnPhone" />
            </View>
          </Section>
          <AlertSwitches />
          <MoreSettings />
        </View>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.lg},
  fields: {gap: space.lg, padding: space.lg},
});
