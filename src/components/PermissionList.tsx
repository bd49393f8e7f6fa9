import {useTranslation} from 'react-i18next';
import {usePermissions} from '../hooks/usePermissions';
import type {PermissionName} from '../services/Permissions';
import type {IconName} from './Icon';
import {RowContent} from './rows/RowContent';
import {Section} from './rows/Section';
import {Text} from './Text';

const ICONS: Record<PermissionName, IconName> = {
  bluetooth: 'bluetooth',
  location: 'map-marker-outline',
  background: 'cellphone-wireless',
  notifications: 'bell-outline',
  motion: 'walk',
};

interface Props {
  names: readonly PermissionName[];
  title?: string;
  note?: string;
}

/** Says what each permission is for, before the system asks. */
export function PermissionList({names, ...section}: Props) {
  const {t} = useTranslation();
  const {statuses} = usePermissions();
  return (
    <Section {...section}>
      {names.map(name => {
        const status = statuses[name];
        return (
          <RowContent
            key={name}
            icon={ICONS[name]}
            title={t(`permissions.${name}.name`)}
            detail={t(`permissions.${name}.reason`)}
            value={
              status !== 'denied' && (
                <Text
                  variant="label"
                  tone={status === 'granted' ? 'good' : 'caution'}>
                  {t(`permissions.${status}`)}
                </Text>
              )
            }
          />
        );
      })}
    </Section>
  );
}
