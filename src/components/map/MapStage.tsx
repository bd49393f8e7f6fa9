import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space, TARGET} from '../../theme';
import {IconButton} from '../IconButton';
import {BackButton} from '../page/BackButton';
import {Text} from '../Text';
import {MapSheet} from './MapSheet';
import type {Stage} from './useMapStage';

interface Props {
  stage: Stage;
  map: ReactNode;
  /** A tab has the tab bar under it, and no back button, title or action. */
  tab?: boolean;
  title?: string;
  action?: ReactNode;
  /** Floats above the sheet, in place of the button that recentres. */
  controls?: ReactNode;
  /** The part of the sheet that is always in view. */
  summary: ReactNode;
  children: ReactNode;
}

/** A full-bleed map with floating controls and a sheet of details. */
export function MapStage(props: Props) {
  const {stage, map, tab, title, action, controls, summary, children} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = insets.top + space.sm;
  const recentre = stage.movedByHand && (
    <IconButton
      variant="floating"
      icon="image-filter-center-focus"
      label={t('map.recentre')}
      onPress={stage.recentre}
    />
  );
  return (
    <View style={styles.stage}>
      {/* The map waits for the sheet's height, or it would open with a jump. */}
      {stage.sheetHeight > 0 && (
        <>
          <View style={StyleSheet.absoluteFill}>{map}</View>
          <View style={[styles.controls, {bottom: stage.sheetHeight}]}>
            {controls ?? recentre}
          </View>
        </>
      )}
      {!tab && (
        <View style={[styles.header, {top}]}>
          <BackButton floating />
          <View style={styles.title}>
            <Text
              variant="strong"
              role="heading"
              center
              maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      <MapSheet
        summary={summary}
        topInset={top + TARGET + space.sm}
        bottomInset={tab ? 0 : insets.bottom}
        restingHeight={stage.sheetHeight}
        onRestingHeight={stage.setSheetHeight}>
        {children}
      </MapSheet>
    </View>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: colors.sunken},
  header: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  action: {width: TARGET},
  controls: {
    position: 'absolute',
    right: 0,
    padding: space.lg,
    gap: space.md,
    pointerEvents: 'box-none',
  },
}));
