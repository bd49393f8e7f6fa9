import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/IconDisc';
import {Lead} from '../../components/page/Lead';
import {useAnnounce} from '../../components/useAnnounce';
import {CountdownRing} from './CountdownRing';
import type {Attempt} from './useCalibration';

const OUTCOMES = {
  done: {icon: 'check-bold', tone: 'good'},
  link_lost: {icon: 'bluetooth-off', tone: 'caution'},
  too_few: {icon: 'signal-off', tone: 'caution'},
} as const;

export function AttemptView({attempt}: {attempt: Attempt}) {
  const {t} = useTranslation();
  const title = t(`calibration.stage.${attempt.stage}.title`);
  useAnnounce(title);
  return (
    <Lead
      grow
      title={title}
      body={t(`calibration.stage.${attempt.stage}.body`)}>
      {'secondsLeft' in attempt ? (
        <CountdownRing key={attempt.stage} {...attempt} />
      ) : (
        <IconDisc {...OUTCOMES[attempt.stage]} size={72} />
      )}
    </Lead>
  );
}
