import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCarState} from '../../hooks/useCarState';
import {useCommand} from '../../hooks/useCommand';
import {useVehicle} from '../../hooks/useVehicle';
import {makeStyles, radius, space, useTheme} from '../../theme';
import {useInContact} from './useInContact';

function LockButton({type}: {type: 'lock' | 'unlock'}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {send, pending, blocked} = useCommand(useVehicle().id, type);
  const reason = blocked && !pending && t(`commands.blocked.${blocked}`);
  const color = reason ? colors.muted : colors.onSolid;

  return (
    <View style={styles.place}>
      <Touchable
        aria-label={t(`commands.${type}.name`)}
        aria-busy={pending}
        disabled={pending || !!blocked}
        onPress={send}
        style={[styles.button, reason ? styles.blocked : styles.live]}>
        {pending ? (
          <Spinner size={26} color={color} />
        ) : (
          <Icon
            name={type === 'lock' ? 'lock' : 'lock-open-variant'}
            size={reason ? 20 : 26}
            color={color}
          />
        )}
        <Text
          variant={reason ? 'heading' : 'title'}
          style={[styles.name, {color}]}>
          {t(`commands.${type}.${pending ? 'pending' : 'name'}`)}
        </Text>
      </Touchable>
      {reason ? (
        <Text center variant="micro" tone="neutral" style={styles.reason}>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

/** Offers both while the state is only the last known: the car may be either by now. */
export function LockControl() {
  const styles = useStyles();
  const {id} = useVehicle();
  const inContact = useInContact(id);
  const locked = useCarState(id, state => state?.locked);
  return (
    <View style={styles.control}>
      {!(inContact && locked) && <LockButton type="lock" />}
      {!(inContact && !locked) && <LockButton type="unlock" />}
    </View>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  control: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  place: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: 68,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  live: {backgroundColor: tones.primary.solid},
  // Not faded, because it is read together with its reason.
  blocked: {opacity: 1, paddingTop: space.sm},
  name: {flexShrink: 1},
  reason: {marginTop: -6, paddingBottom: space.md},
}));
