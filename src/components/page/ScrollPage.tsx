import {useRef, type ReactNode, type RefObject} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {KeepInViewContext, useKeepInView} from '../form/useKeepInView';
import {useRefreshControl} from '../useRefreshControl';

export interface ScrollPageProps {
  onRefresh?(): Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** A screen's scrolling body. */
export function ScrollPage({
  onRefresh,
  scrollRef,
  bottomInset,
  children,
}: ScrollPageProps & {bottomInset: number}) {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const {contentRef, keepInView, scrollProps} = useKeepInView(ref);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      {...scrollProps}
      ref={ref}
      // A page with no control on it can then be scrolled from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      refreshControl={refreshControl}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {paddingBottom: space.lg + bottomInset}]}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
