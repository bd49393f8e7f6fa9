import {MAX_SERVICE_MINUTES} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {SliderRow} from '../../components/rows/SliderRow';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';

const DAY = 24 * 60;
const SHORTEST = 30;
export const USUAL_MINUTES = 4 * 60;

/** From a car wash to a long repair. */
const CHOICES = [
  SHORTEST,
  ...[1, 2, 4, 8, 12].map(hours => hours * 60),
  ...[1, 2, 3, 7].map(days => days * DAY),
  MAX_SERVICE_MINUTES,
];

interface Props {
  minutes: number;
  onChange(minutes: number): void;
  disabled: boolean;
}

export function DurationRow({minutes, onChange, disabled}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(10_000);
  const inWords = (span: number) =>
    span < DAY
      ? format.duration(span * 60_000)
      : t('serviceMode.days', {count: span / DAY});
  return (
    <SliderRow
      icon="timer-outline"
      title={t('serviceMode.duration')}
      detail={t('serviceMode.ends', {
        time: format.dateTime(now + minutes * 60_000, now),
      })}
      valueText={inWords(minutes)}
      value={CHOICES.indexOf(minutes)}
      min={0}
      max={CHOICES.length - 1}
      ends={[inWords(SHORTEST), inWords(MAX_SERVICE_MINUTES)]}
      disabled={disabled}
      onChange={index => onChange(CHOICES[index] ?? minutes)}
    />
  );
}
