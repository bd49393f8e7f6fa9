import type {StackScreenProps} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/page/EmptyState';
import {Screen} from '../../components/page/Screen';
import {useVehicle} from '../../hooks/useVehicle';
import type {StackRoutes} from '../../navigation/routes';
import {EventHeading} from './EventHeading';
import {EventPlace} from './EventPlace';

type Props = StackScreenProps<StackRoutes, 'EventMap'>;

export function EventMapScreen({route, navigation}: Props) {
  const {t} = useTranslation();
  const {nickname} = useVehicle();
  const {event} = route.params;
  const toLiveMap = (
    <Button
      label={t('map.event.now')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Map'})}
    />
  );

  if (event.lat !== null && event.lon !== null) {
    return (
      <EventPlace
        key={event.id}
        event={event}
        lat={event.lat}
        lon={event.lon}
        action={toLiveMap}
      />
    );
  }
  // No map at all: any place on it would be taken for the alert's.
  return (
    <Screen title={t('map.event.title')} subtitle={nickname} footer={toLiveMap}>
      <Card>
        <EventHeading event={event} />
      </Card>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('map.event.noFixTitle')}
        body={t('map.event.noFixBody')}
      />
    </Screen>
  );
}
