import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {SectionHeading} from '../../components/rows/SectionHeading';
import {SkeletonList} from '../../components/SkeletonList';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useOpenEvent} from '../../hooks/useOpenEvent';
import {useVehicle} from '../../hooks/useVehicle';
import {errorText} from '../../i18n/errorText';
import {useRecentEventsQuery} from '../../store/api/eventApi';

function Events() {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const open = useOpenEvent();
  const {
    currentData: events,
    error,
    refetch,
  } = useRecentEventsQuery({
    vehicleId: useVehicle().id,
  });

  if (!events && !error) {
    return <SkeletonList rows={2} height={64} />;
  }
  if (!events) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={t('common.loadFailed')}
        body={errorText(t, error)}
        action={{label: t('common.retry'), onPress: refetch}}
      />
    );
  }
  if (events.length === 0) {
    return (
      <Card>
        <Text center variant="caption" tone="neutral">
          {t('home.activity.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Section>
      {events.map(event => (
        <Row
          key={event.id}
          {...EVENT_LOOKS[event.type]}
          title={t(`events.${event.type}.title`)}
          detail={format.dateTime(event.at, now)}
          onPress={() => open(event)}
        />
      ))}
    </Section>
  );
}

export function RecentActivity() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeading
        title={t('home.activity.title')}
        action={{
          label: t('home.activity.all'),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Alerts',
              params: {filter: 'all'},
            }),
        }}
      />
      <Events />
    </View>
  );
}
