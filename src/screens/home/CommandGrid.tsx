import type {CommandType} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {useCarState} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {Grid} from './Grid';
import {readingsOf, READING_TONES, type Reading} from './readings';
import {SosTile} from './SosTile';
import {Tile} from './Tile';
import {useGuardedCommand} from './useGuardedCommand';

interface Props {
  type: CommandType;
  icon: IconName;
  reading: Reading;
}

function CommandTile({type, icon, reading}: Props) {
  const {t} = useTranslation();
  const {send, pending, blocked} = useGuardedCommand(type);
  const tone = READING_TONES[reading];
  const atRest = blocked
    ? t(`commands.blocked.${blocked}`)
    : t(`home.readings.${reading}`);
  return (
    <Tile
      icon={icon}
      name={t(`commands.${type}.name`)}
      detail={pending ? t(`commands.${type}.pending`) : atRest}
      tone={tone}
      on={!!tone}
      pending={pending}
      disabled={!!blocked}
      onPress={send}
    />
  );
}

export function CommandGrid() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = useVehicle();
  const {alarm, trunk, engine, ignition, immobilizer} = useCarState(
    id,
    readingsOf,
  );
  const guarding = alarm === 'armed' || alarm === 'sounding';
  const remotelyStarted = engine === 'running' && ignition === 'off';
  const held = immobilizer === 'immobilized' || immobilizer === 'pending';

  return (
    <Grid>
      <CommandTile
        type={guarding ? 'disarm' : 'arm'}
        icon={guarding ? 'shield' : 'shield-outline'}
        reading={alarm}
      />
      <CommandTile type="trunk" icon="car-back" reading={trunk} />
      <CommandTile
        type={remotelyStarted ? 'stop' : 'start'}
        icon="power"
        reading={ignition === 'on' ? 'ignitionOn' : engine}
      />
      <CommandTile
        type={held ? 'release' : 'immobilize'}
        icon={held ? 'engine-off' : 'engine-off-outline'}
        reading={immobilizer === 'pending' ? 'immobilizePending' : immobilizer}
      />
      <Tile
        icon="map-marker-radius-outline"
        name={t('findCar.title')}
        detail={t('findCar.detail')}
        onPress={() => navigation.navigate('FindCar')}
      />
      <SosTile />
    </Grid>
  );
}
