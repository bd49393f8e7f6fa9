import {alertSwitchesSchema} from '@fobless/protocol';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import type {SettingsValues} from './settingsValues';

const SWITCHES = alertSwitchesSchema.keyof().options;

export function AlertSwitches() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<SettingsValues>();
  return (
    <Section
      title={t('settings.alerts.title')}
      note={t('settings.alerts.note')}>
      {SWITCHES.map(name => (
        <SwitchRow
          key={name}
          {...EVENT_LOOKS[name === 'ignition' ? 'ignition_on' : name]}
          title={t(`settings.alerts.${name}.title`)}
          detail={t(`settings.alerts.${name}.detail`)}
          value={values[name]}
          onChange={on => setFieldValue(name, on, false)}
        />
      ))}
    </Section>
  );
}
