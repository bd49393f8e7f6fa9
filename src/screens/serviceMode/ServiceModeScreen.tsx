import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconDisc} from '../../components/IconDisc';
import {NoKeyNotice, useLacksKey} from '../../components/NoKeyNotice';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Lead} from '../../components/page/Lead';
import {Screen} from '../../components/page/Screen';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {useWaitingForCar} from '../../hooks/useCarState';
import {useScrollReset} from '../../hooks/useScrollReset';
import {useVehicle} from '../../hooks/useVehicle';
import {DurationRow, USUAL_MINUTES} from './DurationRow';
import {useServiceEnd} from './useServiceEnd';
import {useServiceSwitch} from './useServiceSwitch';

const PAUSED = [
  ['passiveEntry', 'key-wireless'],
  ['remoteStart', 'power'],
  ['tow', 'tow-truck'],
] as const;

export function ServiceModeScreen() {
  const {t} = useTranslation();
  const vehicle = useVehicle();
  const endsAt = useServiceEnd(vehicle);
  const waiting = useWaitingForCar(vehicle);
  const lacksKey = useLacksKey(vehicle);
  const {start, end, pending} = useServiceSwitch(vehicle.id);
  const [minutes, setMinutes] = useState(USUAL_MINUTES);
  const scrollRef = useScrollReset(endsAt);

  const footer = endsAt ? (
    <Button label={t('serviceMode.end')} pending={pending} onPress={end} />
  ) : (
    <Button
      label={t('serviceMode.start')}
      pending={pending}
      disabled={lacksKey}
      onPress={() => start(minutes)}
    />
  );

  return (
    <Screen
      title={t('serviceMode.title')}
      subtitle={vehicle.nickname}
      scrollRef={scrollRef}
      footer={footer}>
      <OfflineNotice text={t('serviceMode.offline')} />
      {waiting && (
        <Notice
          tone="caution"
          icon="car-clock"
          title={t('waiting.title')}
          body={t('waiting.body')}
        />
      )}
      {endsAt ? (
        <Lead
          title={t(waiting ? 'serviceMode.unconfirmed' : 'serviceMode.on')}
          body={t('serviceMode.ends', {time: endsAt})}>
          <IconDisc icon="wrench" tone="caution" size={72} />
        </Lead>
      ) : (
        <>
          {lacksKey && (
            <NoKeyNotice vehicle={vehicle} body={t('serviceMode.needsKey')} />
          )}
          <Lead title={t('serviceMode.off')} body={t('serviceMode.offBody')} />
          <Section>
            <DurationRow
              minutes={minutes}
              disabled={lacksKey}
              onChange={setMinutes}
            />
          </Section>
        </>
      )}
      <Section title={t('serviceMode.pauses')} note={t('serviceMode.note')}>
        {PAUSED.map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            tone={endsAt ? 'caution' : 'primary'}
            title={t(`serviceMode.paused.${name}.title`)}
            detail={t(`serviceMode.paused.${name}.detail`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
