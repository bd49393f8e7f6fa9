import {
  PERMISSION_NAMES,
  type PermissionName,
} from '../../../src/services/Permissions';
import type {SimulatedPhone} from '../../phone/SimulatedPhone';
import {ChoiceRow} from './Choice';

const LABELS: Record<PermissionName, string> = {
  bluetooth: 'Bluetooth',
  location: 'Location',
  background: 'Background',
  notifications: 'Notifications',
  motion: 'Motion',
};

/** Permissions change only in the system's settings, so an app learns of it on its way back from there. */
function comeBack({foreground}: SimulatedPhone) {
  if (foreground.get()) {
    foreground.set(false);
    foreground.set(true);
  }
}

export const PermissionRows = ({phone}: {phone: SimulatedPhone}) =>
  PERMISSION_NAMES.map(name => (
    <ChoiceRow
      key={name}
      label={LABELS[name]}
      value={phone.permissions.status[name]}
      onChosen={() => comeBack(phone)}
      options={[
        ['denied', 'Ask'],
        ['granted', 'Allowed'],
        ['blocked', 'Refused'],
      ]}
    />
  ));
