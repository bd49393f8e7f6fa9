import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../theme';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

interface Props {
  rows?: number;
  height?: number;
}

export function SkeletonList({rows = 4, height = 76}: Props) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {Array.from({length: rows}, (_, index) => (
        <Card key={index} style={[styles.row, {height}]}>
          <Skeleton width={36} height={36} radius={radius.round} />
          <View style={styles.lines}>
            <Skeleton width="62%" height={14} />
            <Skeleton width="38%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  lines: {flex: 1, gap: space.sm},
});
