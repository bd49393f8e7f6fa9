import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useOpenEvent} from '../../hooks/useOpenEvent';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useSelectedVehicle, useVehicles} from '../../hooks/useVehicles';
import {vehicleStack} from '../../navigation/entrances';
import {useMayCloseScreens} from '../../navigation/useDiscardGuard';
import {noticeDismissed} from '../../store/alerts/noticesSlice';
import {targetOf, type NoticeTarget} from '../../store/alerts/noticeTarget';
import {Banner} from './Banner';

/** Shows alerts as banners, and follows a tap on one of them or on a notification. */
export function Notices() {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const dispatch = useAppDispatch();
  const mayCloseScreens = useMayCloseScreens();
  const {notifier} = useServices();
  const {vehicles, select} = useVehicles();
  const selected = useSelectedVehicle();
  const notice = useAppSelector(state => state.notices[0]);

  /** Gives false when the owner would rather stay with unsaved changes. */
  async function open(target: NoticeTarget | null): Promise<boolean> {
    const vehicle = vehicles.find(({id}) => id === target?.vehicleId);
    if (!target || !vehicle) {
      return true;
    }
    if (vehicle !== selected) {
      // The open screens are about another car.
      if (!(await mayCloseScreens())) {
        return false;
      }
      select(vehicle.id);
      navigation.dispatch(CommonActions.reset(vehicleStack(vehicle)));
    }
    if (typeof target.opens === 'string') {
      navigation.navigate('Tabs', {screen: target.opens}, {pop: true});
    } else {
      openEvent(target.opens);
    }
    return true;
  }

  const openLink = useEffectEvent((link: string) => open(targetOf(link)));
  useEffect(() => notifier.onOpen(link => openLink(link)), [notifier]);

  return notice ? (
    <Banner
      key={notice.id}
      notice={notice}
      onOpen={async () => {
        if (await open(notice.target)) {
          dispatch(noticeDismissed(notice.id));
        }
      }}
    />
  ) : null;
}
