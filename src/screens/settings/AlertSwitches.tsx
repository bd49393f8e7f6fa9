import {alertSwitchesSchema, lowersGuard} from '@fobless/protocol';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {useLacksKey} from '../../components/NoKeyNotice';
import {Section} from '../../components/rows/Section';
import {SwitchRow} from '../../components/rows/SwitchRow';
import {useVehicle} from '../../hooks/useVehicle';
import type {SettingsValues} from './settingsValues';

const SWITCHES = alertSwitchesSchema.keyof().options;

export function AlertSwitches() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<SettingsValues>();
  const vehicle = useVehicle();
  const lacksKey = useLacksKey(vehicle);
  const takesKey = (name: (typeof SWITCHES)[number]) =>
    lowersGuard(vehicle, {
      ...vehicle,
      alerts: {...vehicle.alerts, [name]: false},
    });
  return (
    <Section
      title={t('settings.alerts.title')}
      note={t('settings.alerts.note')}>
      {SWITCHES.map(name => {
        const fixed = lacksKey && takesKey(name);
        return (
          <SwitchRow
            key={name}
            {...EVENT_LOOKS[name === 'ignition' ? 'ignition_on' : name]}
            title={t(`settings.alerts.${name}.title`)}
            detail={t(
              fixed
                ? 'settings.alerts.needsKey'
                : `settings.alerts.${name}.detail`,
            )}
            value={values[name]}
            disabled={fixed}
            onChange={on => setFieldValue(name, on, false)}
          />
        );
      })}
    </Section>
  );
}
