import {radius} from '../../theme';
import {Loading} from '../Loading';
import {Skeleton} from '../Skeleton';
import {SummarySkeleton} from './SummarySkeleton';

export function MapSkeleton() {
  return (
    <Loading>
      <Skeleton grow height={140} radius={radius.card} />
      <SummarySkeleton />
    </Loading>
  );
}
