import {RETENTION_DAYS} from '@fobless/protocol';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HistoryList} from '../../components/HistoryList';
import {IconButton} from '../../components/IconButton';
import {EmptyState} from '../../components/page/EmptyState';
import {LoadFailure} from '../../components/page/LoadFailure';
import {Screen} from '../../components/page/Screen';
import {ScrollPage} from '../../components/page/ScrollPage';
import {Segmented} from '../../components/Segmented';
import {SkeletonList} from '../../components/SkeletonList';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {usePages} from '../../hooks/usePages';
import {useVehicle} from '../../hooks/useVehicle';
import type {TabRoutes} from '../../navigation/routes';
import {
  FILTERS,
  MOST_COUNTED,
  useEventsInfiniteQuery,
  useMarkAllReadMutation,
  useUnreadQuery,
} from '../../store/api/eventApi';
import {space} from '../../theme';
import {EventRow} from './EventRow';

type Props = BottomTabScreenProps<TabRoutes, 'Alerts'>;

export function AlertsScreen({navigation, route}: Props) {
  const {t} = useTranslation();
  const {id: vehicleId, nickname} = useVehicle();
  const filter = route.params?.filter ?? 'alerts';
  const pages = usePages(useEventsInfiniteQuery({vehicleId, filter}));
  const {count = 0, latestSeq: throughSeq = 0} =
    useUnreadQuery({vehicleId}).currentData ?? {};
  const [markAllRead] = useMarkAllReadMutation();
  const showOutcome = useOutcomeToast();
  const unread = count < MOST_COUNTED ? 'alerts.unread' : 'alerts.manyUnread';

  return (
    <Screen
      tab
      scroll={false}
      title={t('tabs.Alerts')}
      subtitle={count ? t(unread, {count, nickname}) : nickname}
      actions={
        count > 0 && (
          <IconButton
            icon="check-all"
            label={t('alerts.markAllRead')}
            onPress={() =>
              showOutcome(markAllRead({vehicleId, throughSeq}), {
                failed: t('alerts.notMarked'),
              })
            }
          />
        )
      }>
      <View style={styles.filter}>
        <Segmented
          label={t('alerts.filter.label')}
          options={FILTERS.map(value => ({
            value,
            label: t(`alerts.filter.${value}`),
          }))}
          value={filter}
          onChange={value => navigation.setParams({filter: value})}
        />
      </View>
      {pages.items?.length ? (
        <HistoryList
          key={`${vehicleId}/${filter}`}
          testID="event-list"
          pages={pages}
          timeOf={event => event.at}
          renderRow={event => <EventRow event={event} />}
          words={{
            incomplete: t('alerts.incomplete'),
            end: t('alerts.retention', {days: RETENTION_DAYS}),
          }}
        />
      ) : (
        <ScrollPage bottomInset={0} onRefresh={pages.refresh}>
          {pages.error ? (
            <LoadFailure error={pages.error} onRetry={pages.refresh} />
          ) : pages.items ? (
            <EmptyState
              icon={filter === 'routine' ? 'lock-clock' : 'shield-check'}
              title={t(`alerts.empty.${filter}.title`)}
              body={t(`alerts.empty.${filter}.body`, {days: RETENTION_DAYS})}
            />
          ) : (
            <SkeletonList rows={6} />
          )}
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
