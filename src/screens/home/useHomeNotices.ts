import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCarState, useWaitingForCar} from '../../hooks/useCarState';
import {useNow} from '../../hooks/useNow';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useVehicle} from '../../hooks/useVehicle';
import {selectKeyReadiness} from '../../store/cars/keyReadiness';
import {calibrationDeclined} from '../../store/vehicles/vehiclesSlice';
import {useServiceEnd} from '../serviceMode/useServiceEnd';
import {useKeyNotice, type HomeNotice} from './useKeyNotice';

type Candidates = (HomeNotice | false | null)[];

/** Home's notices. At most one stands above the car, so that the commands stay in view. */
export function useHomeNotices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const permissions = usePermissions();
  const vehicle = useVehicle();
  const {id} = vehicle;
  const now = useNow(30_000);

  const readiness = useAppSelector(state =>
    selectKeyReadiness(state, vehicle, now),
  );
  const serviceEnd = useServiceEnd(vehicle);
  const keyNotice = useKeyNotice(readiness);
  const expired = useAppSelector(state => state.session.expired);
  const sosWaiting = useAppSelector(state =>
    state.sos.some(sos => sos.vehicleId === id),
  );
  const hasReported = useCarState(id, state => state !== null);
  const waiting = useWaitingForCar(vehicle) && hasReported;
  const uncalibrated = useAppSelector(
    ({vehicles}) => !vehicles.calibrations[id] && !vehicles.offerDismissed[id],
  );

  // Passive entry that is off was the owner's choice, and is no cause for alarm.
  const byChoice = readiness === 'passive_off';
  const pressing: Candidates = [
    !byChoice && keyNotice,
    serviceEnd !== null && {
      tone: 'caution',
      icon: 'wrench',
      title: t('home.service.title'),
      body: t('home.service.body', {when: serviceEnd}),
      action: {
        label: t('home.service.fix'),
        onPress: () => navigation.navigate('ServiceMode'),
      },
    },
  ];
  const quiet: Candidates = [
    sosWaiting && {
      tone: 'danger',
      icon: 'phone-alert',
      title: t('home.sos.waiting'),
      body: t('home.sos.waitingBody'),
    },
    expired && {
      tone: 'caution',
      icon: 'account-clock',
      title: t('home.expired.title'),
      body: t('home.expired.body'),
      action: {
        label: t('home.expired.fix'),
        onPress: () => navigation.navigate('SignIn'),
      },
    },
    waiting && {
      tone: 'caution',
      icon: 'car-clock',
      title: t('waiting.title'),
      body: t('waiting.body'),
    },
    byChoice && keyNotice,
    permissions.statuses.notifications !== 'granted' && {
      tone: 'caution',
      icon: 'bell-off',
      title: t('home.notifications.title'),
      body: t('home.notifications.body'),
      action: {
        label: t('home.notifications.fix'),
        onPress: () => permissions.allow('notifications'),
      },
    },
    uncalibrated &&
      (readiness === 'ready' || readiness === 'background') && {
        icon: 'signal-distance-variant',
        title: t('home.calibration.title'),
        body: t('home.calibration.body'),
        action: {
          label: t('home.calibration.fix'),
          onPress: () => navigation.navigate('Calibration'),
        },
        onDismiss: () => dispatch(calibrationDeclined(id)),
      },
  ];

  const [leading, ...rest] = pressing.filter(notice => !!notice);
  return {
    readiness,
    leading,
    others: [...rest, ...quiet.filter(notice => !!notice)],
  };
}
