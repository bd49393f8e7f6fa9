import {useEffect, useState} from 'react';
import {useBluetoothOn} from '../../hooks/usePermissions';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../hooks/useStore';
import {stopAll} from '../../store/follow';
import {every} from '../../store/timing';
import {stillHeard, withSighting, type NearbyUnit} from './nearbyUnits';

const SWEEP_MS = 2000;
const SLOW_AFTER_MS = 10_000;

/** Scans while the app is on screen. */
export function useScan() {
  const {radio, clock, crashes} = useServices();
  const bluetoothOn = useBluetoothOn();
  const foreground = useAppSelector(state => state.phone.foreground);
  const [units, setUnits] = useState<NearbyUnit[]>([]);
  const [slow, setSlow] = useState(false);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!bluetoothOn || !foreground || failed) {
      return;
    }
    const startedAt = clock.now();
    return stopAll(
      radio.scan(
        sighting => {
          const now = clock.now();
          setUnits(known => withSighting(known, sighting, now));
        },
        error => {
          crashes.capture(error);
          setFailed(true);
        },
      ),
      every(clock, SWEEP_MS, () => {
        const now = clock.now();
        setUnits(known => stillHeard(known, now));
        setSlow(now - startedAt >= SLOW_AFTER_MS);
      }),
    );
  }, [bluetoothOn, foreground, failed, radio, clock, crashes]);

  return {units, slow, failed, retry: () => setFailed(false)};
}
