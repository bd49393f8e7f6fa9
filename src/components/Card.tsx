import {View, type ViewProps} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import {Touchable} from './Touchable';

export function Card({onPress, ...rest}: ViewProps & {onPress?(): void}) {
  const style = [useStyles().card, rest.style];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={style} />
  ) : (
    <View {...rest} style={style} />
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
