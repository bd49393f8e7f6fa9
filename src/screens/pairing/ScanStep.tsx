import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {EmptyState} from '../../components/page/EmptyState';
import {Lead} from '../../components/page/Lead';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {SkeletonList} from '../../components/SkeletonList';
import {useVehicles} from '../../hooks/useVehicles';
import {Radar} from './Radar';
import {SignalBars, strengthOf} from './SignalBars';
import {useScan} from './useScan';

export function ScanStep({onChoose}: {onChoose(serial: string): void}) {
  const {t} = useTranslation();
  const {vehicles} = useVehicles();
  const {units, slow, failed, retry} = useScan();

  if (failed) {
    return (
      <EmptyState
        icon="bluetooth-off"
        tone="caution"
        title={t('pairing.scanFailed.title')}
        body={t('pairing.scanFailed.body')}
        action={{label: t('common.retry'), onPress: retry}}
      />
    );
  }

  const rows = units.map(({serial, rssi}) => {
    const own = vehicles.find(({unitSerial}) => unitSerial === serial);
    return (
      <Row
        key={serial}
        icon="car-connected"
        title={
          own ? t('pairing.ownUnit', {serial, nickname: own.nickname}) : serial
        }
        detail={t(`pairing.signal.${strengthOf(rssi)}`, {
          level: -Math.round(rssi),
        })}
        trailing={<SignalBars rssi={rssi} />}
        onPress={() => onChoose(serial)}
      />
    );
  });
  const words = rows.length > 0 ? 'found' : 'searching';

  return (
    <>
      <Lead
        title={t(`pairing.${words}.title`)}
        body={t(`pairing.${words}.body`)}>
        <Radar />
      </Lead>
      {rows.length > 0 ? (
        <Section>{rows}</Section>
      ) : slow ? (
        <Notice
          icon="lightbulb-on-outline"
          title={t('pairing.slow.title')}
          body={t('pairing.slow.body')}
        />
      ) : (
        <SkeletonList rows={1} height={66} />
      )}
    </>
  );
}
