import {useEffect, useState} from 'react';
import type {PhonePosition} from '../services/PhoneLocation';
import {useInView} from './useInView';
import {usePermissions} from './usePermissions';
import {useServices} from './useServices';

export type PhoneWhereabouts =
  | {status: 'found'; position: PhonePosition}
  | {status: 'no_permission' | 'locating' | 'failed'; position?: undefined};

/** The phone's position. GPS runs only while the calling screen is in view. */
export function usePhonePosition(): PhoneWhereabouts {
  const {location} = useServices();
  const granted = usePermissions().statuses.location === 'granted';
  const watching = useInView() && granted;
  const [phone, setPhone] = useState<PhoneWhereabouts>({status: 'locating'});

  useEffect(() => {
    if (!watching) {
      return;
    }
    setPhone({status: 'locating'});
    return location.watch(
      position => setPhone({status: 'found', position}),
      () => setPhone({status: 'failed'}),
    );
  }, [location, watching]);

  return granted ? phone : {status: 'no_permission'};
}
