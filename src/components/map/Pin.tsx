import {View} from 'react-native';
import {makeStyles, radius, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  size?: number;
}

/** A ringed disc that stands out on any map. */
export function Pin({label, tone, icon, size = 38}: Props) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const disc = {width: size, height: size, backgroundColor: tones[tone].solid};
  return (
    <View accessible role="img" aria-label={label} style={[styles.pin, disc]}>
      {icon && <Icon name={icon} size={size / 2} color={colors.onSolid} />}
    </View>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onSolid,
    boxShadow: shadow,
  },
}));
