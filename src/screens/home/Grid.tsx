import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../../theme';

/** The least screen width, at the usual text size, on which three labels stand side by side. */
const THREE_ACROSS_FROM = 325;

/** Three equal cells to a row, or two under large text. */
export function Grid({children}: {children: ReactNode}) {
  const {width, fontScale} = useWindowDimensions();
  const cell =
    width / fontScale >= THREE_ACROSS_FROM ? styles.third : styles.half;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  third: {flexGrow: 1, flexBasis: '30%'},
  half: {flexGrow: 1, flexBasis: '45%'},
});
