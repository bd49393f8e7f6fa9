import {IMMOBILIZE_BELOW_KMH} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';
import {useInContact} from './useInContact';

function Countdown({endsAt}: {endsAt: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const left = endsAt - useNow(1000);
  return (
    <Text center role="timer" variant="label" tone="accent" style={styles.time}>
      {left > 0
        ? t('home.engineStopsIn', {time: format.countdown(left)})
        : t('home.engineDue')}
    </Text>
  );
}

/** What the car is in the middle of, and how old the news is. */
export function StatusLine() {
  const {t} = useTranslation();
  const format = useFormat();
  const {id} = useVehicle();
  const now = useNow(10_000);
  const inContact = useInContact(id);
  const {ago, endsAt, slowing} = useCarState(id, state => ({
    ago: state && format.ago(state.updatedAt, now),
    endsAt: state?.remoteStartEndsAt,
    slowing: state?.immobilizePending,
  }));

  return (
    <View style={styles.line}>
      {endsAt ? <Countdown endsAt={endsAt} /> : null}
      {slowing && (
        <Text center variant="label" tone="caution">
          {t('home.immobilizeWaits', {
            speed: format.speed(IMMOBILIZE_BELOW_KMH),
          })}
        </Text>
      )}
      <Text
        center
        variant="caption"
        tone={inContact || !ago ? 'neutral' : 'caution'}>
        {ago
          ? t(inContact ? 'home.updated' : 'home.lastKnown', {ago})
          : t('home.noReport')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
  time: {fontVariant: ['tabular-nums']},
});
