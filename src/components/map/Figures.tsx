import {View} from 'react-native';
import {makeStyles, space} from '../../theme';
import {Text} from '../Text';

/** A row of heavy values over their labels, under a hairline. */
export function Figures({items}: {items: {label: string; value: string}[]}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.map(({label, value}) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // Equal columns that hold still as values change, and wrap for large text.
  figure: {minWidth: '30%'},
}));
