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

export const PermissionRows = ({phone}: {phone: SimulatedPhone}) =>
  PERMISSION_NAMES.map(name => (
    <ChoiceRow
      key={name}
      label={LABELS[name]}
      value={phone.permissions.status[name]}
      options={[
        ['denied', 'Ask'],
        ['granted', 'Allowed'],
        ['blocked', 'Refused'],
      ]}
    />
  ));
