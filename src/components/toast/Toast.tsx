import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space, type Tone} from '../../theme';
import {Card} from '../Card';
import type {IconName} from '../Icon';
import {RowContent} from '../rows/RowContent';
import {SlideIn} from '../SlideIn';
import {useAnnounce} from '../useAnnounce';
import type {ToastMessage} from './useToast';

interface Props extends ToastMessage {
  tone: Tone;
  clearance: number;
  onDone(): void;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  good: 'check-bold',
  caution: 'alert',
  danger: 'alert-circle',
};

export function Toast({text, detail, tone, icon, clearance, onDone}: Props) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const words = [text, detail].filter(Boolean).join('\n');
  useAnnounce(words);

  // Long enough to read.
  const stayMs = 2200 + 55 * words.length;
  useEffect(() => {
    const timer = setTimeout(onDone, stayMs);
    return () => clearTimeout(timer);
  }, [onDone, stayMs]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.place, {top: top + clearance}]}>
      <SlideIn from={clearance ? -space.sm : -top - 80}>
        <Card style={styles.card}>
          <RowContent
            title={text}
            detail={detail}
            tone={tone}
            icon={icon ?? ICONS[tone] ?? 'information'}
          />
        </Card>
      </SlideIn>
    </View>
  );
}

const useStyles = makeStyles(({shadow}) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    // The header's buttons under it keep working.
    pointerEvents: 'none',
  },
  card: {padding: 0, boxShadow: shadow},
}));
