import {MAX_KEYS_PER_VEHICLE, type KeyHolder} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {useCarState} from '../../hooks/useCarState';
import {HolderRow} from './HolderRow';

interface Props {
  vehicleId: string;
  holders: KeyHolder[];
}

export function HolderList({vehicleId, holders}: Props) {
  const {t} = useTranslation();
  // The car may have confirmed over Bluetooth what the server has yet to hear.
  const confirmed = useCarState(vehicleId, state => state?.configVersion ?? 0);
  const leaving = holders.filter(
    ({revokedInVersion}) => (revokedInVersion ?? 0) > confirmed,
  );
  const live = holders
    .filter(({revokedInVersion}) => revokedInVersion === null)
    .sort((a, b) => Number(b.isThisPhone) - Number(a.isThisPhone));

  return (
    <>
      <Section
        title={t('phones.holders')}
        note={t('phones.count', {
          held: live.length,
          most: MAX_KEYS_PER_VEHICLE,
        })}>
        {live.map(holder => (
          <HolderRow
            key={holder.keyId}
            holder={holder}
            isLast={live.length === 1}
          />
        ))}
        {live.length === 0 && (
          <Row icon="cellphone-off" tone="neutral" title={t('phones.none')} />
        )}
      </Section>
      {leaving.length > 0 && (
        <Section title={t('phones.leaving')} note={t('phones.leavingNote')}>
          {leaving.map(({keyId, name}) => (
            <Row
              key={keyId}
              icon="car-clock"
              tone="caution"
              title={name}
              detail={t('waiting.title')}
            />
          ))}
        </Section>
      )}
      {live[0]?.isThisPhone && (
        <Section title={t('phones.help')}>
          <Row
            icon="key-plus"
            tone="accent"
            title={t('phones.add')}
            detail={t('phones.addDetail')}
          />
          <Row
            icon="cellphone-remove"
            tone="accent"
            title={t('phones.lost')}
            detail={t('phones.lostDetail')}
          />
        </Section>
      )}
    </>
  );
}
