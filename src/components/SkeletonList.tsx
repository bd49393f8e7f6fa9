import {StyleSheet, View} from 'react-native';
import {radius, space} from '../theme';
import {Card} from './Card';
import {Loading} from './Loading';
import {Skeleton} from './Skeleton';

interface Props {
  rows: number;
  height?: number;
}

export function SkeletonList({rows, height = 76}: Props) {
  return (
    <Loading>
      {Array.from({length: rows}, (_, index) => (
        <Card key={index} style={[styles.row, {height}]}>
          <Skeleton width={36} height={36} radius={radius.round} />
          <View style={styles.lines}>
            <Skeleton width="62%" height={14} />
            <Skeleton width="38%" height={10} />
          </View>
        </Card>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  lines: {flex: 1, gap: space.sm},
});
