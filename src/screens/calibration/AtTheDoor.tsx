import {View} from 'react-native';
import {Car} from '../../components/car/Car';
import {Icon} from '../../components/Icon';
import {makeStyles, radius, space} from '../../theme';

/** The car, and the owner's phone sending at its door. */
export function AtTheDoor() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <Car state={null} height={150} />
      <View style={styles.spot}>
        <View style={[styles.wave, styles.far]} />
        <View style={[styles.wave, styles.near]} />
        <View style={styles.phone}>
          <Icon name="cellphone-key" tone="accent" size={26} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, tones, shadow}) => ({
  // The car's drawing keeps room above the roof for an open trunk.
  picture: {alignItems: 'center', width: '100%', marginTop: -3 * space.lg},
  spot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 104,
    height: 104,
    marginTop: -72,
  },
  wave: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: tones.accent.vivid,
  },
  far: {width: 104, height: 104, opacity: 0.12},
  near: {width: 78, height: 78, opacity: 0.22},
  phone: {
    padding: 11,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: tones.accent.vivid,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
