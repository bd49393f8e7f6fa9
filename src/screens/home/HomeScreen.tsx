import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {MapCard} from '../../components/map/MapCard';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/page/Screen';
import {useAppDispatch} from '../../hooks/useStore';
import {useVehicle} from '../../hooks/useVehicle';
import type {StackRoutes} from '../../navigation/routes';
import {refreshEverything} from '../../store/api/cloudApi';
import {space} from '../../theme';
import {CarStatus} from './CarStatus';
import {CommandGrid} from './CommandGrid';
import {LockControl} from './LockControl';
import {RecentActivity} from './RecentActivity';
import {StatCards} from './StatCards';
import {useHomeNotices} from './useHomeNotices';

const NOTICE_HEIGHT = 130;
/** A notice under the commands shows this much of itself without scrolling. */
const NOTICE_TITLE_HEIGHT = 26;

export function HomeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigationProp<StackRoutes>>();
  const dispatch = useAppDispatch();
  const vehicle = useVehicle();
  const {readiness, leading, others} = useHomeNotices();
  const spare = leading ? NOTICE_HEIGHT : others.length && NOTICE_TITLE_HEIGHT;

  return (
    <Screen
      tab
      title={vehicle.nickname}
      subtitle={t(`home.key.${readiness}.status`)}
      actions={
        <IconButton
          icon="car-multiple"
          label={t('vehicles.title')}
          onPress={() => navigation.popTo('Vehicles')}
        />
      }
      onRefresh={() => dispatch(refreshEverything())}>
      {leading && <Notice {...leading} />}
      <CarStatus spare={spare} />
      <View style={styles.commands}>
        <LockControl />
        <CommandGrid />
      </View>
      {others.map(notice => (
        <Notice key={notice.title} {...notice} />
      ))}
      <MapCard vehicleId={vehicle.id} />
      <StatCards />
      <RecentActivity />
    </Screen>
  );
}

const styles = StyleSheet.create({commands: {gap: space.sm}});
