import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Card} from '../Card';
import {Skeleton} from '../Skeleton';

/** Stands in for a trip or a map's sheet: two lines over three figures. */
export function SummarySkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="68%" height={14} />
      <Skeleton width="46%" height={14} />
      <View style={styles.figures}>
        {[0, 1, 2].map(column => (
          <View key={column} style={styles.figure}>
            <Skeleton width="72%" height={18} />
            <Skeleton width="50%" height={10} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.lg, paddingVertical: space.xl},
  figures: {flexDirection: 'row', marginTop: space.md},
  figure: {flex: 1, gap: space.sm},
});
