import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {PermissionRows} from '../parts/PermissionRows';
import type {Handset} from '../world/Handset';

export const SystemSettings = ({handset}: {handset: Handset}) => (
  <div className="system-settings">
    <Button
      label="Back to Fobless"
      icon="chevron-left"
      onPress={handset.open}
    />
    <Card title="System settings" icon="cog-outline">
      <PermissionRows phone={handset.phone} />
    </Card>
  </div>
);
