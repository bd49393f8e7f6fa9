import {View} from 'react-native';
import {makeStyles, space} from '../../theme';
import {Text} from '../Text';

/** One line of a sheet's details. Its value can be copied. */
export function Fact({label, value}: {label: string; value: string}) {
  return (
    <View accessible style={useStyles().fact}>
      <Text tone="neutral">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
