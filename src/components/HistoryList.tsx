import {FlashList} from '@shopify/flash-list';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';
import type {Pages} from '../hooks/usePages';
import {useSession} from '../hooks/useSession';
import {errorText} from '../i18n/errorText';
import {space} from '../theme';
import {Notice} from './Notice';
import {opensDay} from './opensDay';
import {SkeletonList} from './SkeletonList';
import {Text} from './Text';
import {useRefreshControl} from './useRefreshControl';

interface Props<Item> {
  testID: string;
  pages: Pages<Item>;
  timeOf(item: Item): number;
  renderRow(item: Item): ReactNode;
  /** What to say when a fetch has failed, and under the last row. */
  words: {incomplete: string; end: string};
}

/** A new row arrives at the top, and must not be held out of sight above it. */
const SHOW_NEW_ROWS = {disabled: true};
const keyOf = ({id}: {id: string}) => id;

/** A long list, latest first, under a heading a day. It fetches pages as it is scrolled. */
export function HistoryList<Item extends {id: string}>({
  testID,
  pages: {items = [], error, hasMore, busy, loadMore, refresh},
  timeOf,
  renderRow,
  words,
}: Props<Item>) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const expired = useSession().status === 'expired';
  const refreshControl = useRefreshControl(refresh);

  // The list reports its end only once, which may be in the middle of another fetch.
  const [atEnd, setAtEnd] = useState(false);
  useEffect(() => {
    if (atEnd && !busy) {
      setAtEnd(false);
      if (hasMore) {
        loadMore();
      }
    }
  }, [atEnd, busy, hasMore, loadMore]);

  const failure = (retry: () => void) => (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      title={words.incomplete}
      body={errorText(t, error)}
      // No call works in an expired session, and the pill offers the sign-in.
      action={expired ? undefined : {label: t('common.retry'), onPress: retry}}
    />
  );
  // The footer is always mounted, so a standing skeleton would animate for ever, out of sight.
  const more = error ? failure(loadMore) : busy && <SkeletonList rows={1} />;
  const end = (
    <Text center variant="caption" tone="neutral">
      {words.end}
    </Text>
  );

  return (
    <FlashList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <View style={styles.row}>
          {opensDay(item, items[index - 1], timeOf, format) && (
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              style={styles.day}>
              {format.day(timeOf(item), now)}
            </Text>
          )}
          {renderRow(item)}
        </View>
      )}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onEndReached={() => setAtEnd(true)}
      onEndReachedThreshold={3}
      refreshControl={refreshControl}
      ListHeaderComponent={
        error && <View style={styles.row}>{failure(refresh)}</View>
      }
      ListFooterComponent={
        <View style={styles.footer}>{hasMore ? more : end}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.lg, paddingBottom: space.sm + 2},
  day: {paddingTop: space.sm, paddingBottom: space.md},
  footer: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
