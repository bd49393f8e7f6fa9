import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useOpenEvent} from '../../hooks/useOpenEvent';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../hooks/useStore';
import {useSelectedVehicle, useVehicles} from '../../hooks/useVehicles';
import {targetOf, type NoticeTarget} from '../../store/alerts/noticeTarget';
import {Banner} from './Banner';

/** Selects a notice's car, and opens its screen once the navigator has that car's screens. */
function useOpenTarget(): (target: NoticeTarget | null) => void {
  const root = useContext(NavigationContainerRefContext);
  const openEvent = useOpenEvent();
  const {vehicles, select} = useVehicles();
  const selectedId = useSelectedVehicle()?.id;
  const [target, setTarget] = useState<NoticeTarget | null>(null);

  useEffect(() => {
    if (!target || !root) {
      return;
    }
    const {vehicleId, opens} = target;
    if (!vehicles.some(({id}) => id === vehicleId)) {
      return setTarget(null);
    }
    if (selectedId !== vehicleId) {
      return select(vehicleId);
    }
    const open = () => {
      if (
        !root.isReady() ||
        !root.getRootState()?.routeNames.includes('Tabs')
      ) {
        return;
      }
      stop();
      setTarget(null);
      if (typeof opens === 'string') {
        root.dispatch(
          CommonActions.navigate('Tabs', {screen: opens}, {pop: true}),
        );
      } else {
        openEvent(opens);
      }
    };
    const stop = root.addListener('state', open);
    open();
    return stop;
  }, [openEvent, root, select, selectedId, target, vehicles]);

  return setTarget;
}

/** Shows alerts as banners, and follows a tap on one of them or on a notification. */
export function Notices() {
  const {notifier} = useServices();
  const notice = useAppSelector(state => state.notices[0]);
  const open = useOpenTarget();
  useEffect(
    () => notifier.onOpen(link => open(targetOf(link))),
    [notifier, open],
  );

  return notice ? (
    <Banner
      key={notice.id}
      notice={notice}
      onOpen={() => open(notice.target)}
    />
  ) : null;
}
