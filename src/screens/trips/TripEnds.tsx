import type {Trip} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {makeStyles, radius, space} from '../../theme';

interface StopProps {
  address: string | null;
  /** Said while there is no address. */
  otherwise: string;
  at: number;
}

function Stop({address, otherwise, at}: StopProps) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <>
      <Text
        variant="strong"
        tone={address ? undefined : 'neutral'}
        numberOfLines={2}
        style={styles.address}>
        {address || otherwise}
      </Text>
      <Text variant="label" tone="neutral">
        {format.time(at)}
      </Text>
    </>
  );
}

/** Start and end, joined by a line. */
export function TripEnds({trip}: {trip: Trip}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.line, styles.downward]} />
          <View style={[styles.dot, styles.start]} />
        </View>
        <Stop
          address={trip.startAddress}
          otherwise={t('trips.started')}
          at={trip.startAt}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.line, styles.upward]} />
          <View style={[styles.dot, trip.endAt === null && styles.open]} />
        </View>
        {trip.endAt === null ? (
          <Chip tone="accent" icon="steering" label={t('trips.inProgress')} />
        ) : (
          <Stop
            address={trip.endAddress}
            otherwise={t('trips.ended')}
            at={trip.endAt}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 32,
  },
  rail: {alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
  line: {
    position: 'absolute',
    width: 2,
    height: '50%',
    backgroundColor: tones.neutral.vivid,
  },
  downward: {bottom: 0},
  upward: {top: 0},
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  start: {backgroundColor: tones.good.vivid},
  open: {
    borderWidth: 3,
    borderColor: tones.accent.vivid,
    backgroundColor: colors.card,
  },
  address: {flex: 1, marginVertical: space.xs},
}));
