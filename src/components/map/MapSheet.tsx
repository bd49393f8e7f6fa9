import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {makeStyles, radius, space} from '../../theme';
import {Touchable} from '../Touchable';

/** However large the text, some map stays in view. */
const MAX_RESTING_SHARE = 0.55;

interface Props {
  summary: ReactNode;
  children: ReactNode;
  topInset: number;
  bottomInset: number;
  /** The summary's height, as last reported. */
  restingHeight: number;
  onRestingHeight(height: number): void;
}

// The library's own background announces itself as a slider.
function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** Rests on its summary, and opens by a drag or by a tap on its grip. */
export function MapSheet(props: Props) {
  const {summary, children, topInset, bottomInset, restingHeight} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [open, setOpen] = useState(false);
  const snapPoints = useMemo(() => [restingHeight || 1], [restingHeight]);
  const restingLimit = useWindowDimensions().height * MAX_RESTING_SHARE;
  const clearance = {paddingBottom: Math.max(bottomInset, space.lg)};

  const measure = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen that another covers may be laid out with no height.
    if (layout.height > 0) {
      props.onRestingHeight(Math.round(Math.min(layout.height, restingLimit)));
    }
  };

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      topInset={topInset}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={Background}
      onChange={index => setOpen(index > 0)}>
      <BottomSheetScrollView testID="map-sheet">
        <View
          onLayout={measure}
          style={[styles.part, styles.summary, clearance]}>
          {summary}
          <Touchable
            aria-label={t(open ? 'map.hideDetails' : 'map.showDetails')}
            aria-expanded={open}
            style={styles.handle}
            onPress={() => sheet.current?.[open ? 'collapse' : 'expand']()}>
            <View style={styles.grip} />
          </Touchable>
        </View>
        <View style={[styles.part, clearance]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  part: {paddingHorizontal: space.lg, gap: space.md},
  summary: {paddingTop: space.xl},
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    justifyContent: 'flex-start',
    padding: space.sm,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
}));
