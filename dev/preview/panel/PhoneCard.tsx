import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Chip} from '../parts/Chip';
import {ChoiceRow} from '../parts/Choice';
import {Switch, Toggle} from '../parts/Switch';
import {usePolled, useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';

export function PhoneCard({handset}: {handset: Handset}) {
  const {name, phone, radio} = handset;
  const running = useValue(handset.run) !== null;
  const vault = usePolled(() => phone.vehicleIds().length > 0) ? (
    <Chip icon="key-variant" tone="good" label="Key in the vault" />
  ) : (
    <Chip icon="key-remove" label="No key in the vault" />
  );

  return (
    <Card title={name} icon="cellphone" aside={vault}>
      <Switch label="Internet" value={phone.internet} />
      <Switch label="Bluetooth" value={radio.powered} />
      <Switch label="Screen lock" value={phone.screenLock} />
      <Toggle
        label="App on screen"
        on={useValue(phone.foreground)}
        onChange={on => (on ? handset.open() : phone.foreground.set(false))}
      />
      <ChoiceRow
        label="Movement"
        value={phone.motion.handling}
        options={[
          ['carried', 'Carried'],
          ['still', 'Lying still'],
          ['no_sensor', 'No sensor'],
        ]}
      />
      <div className="cluster">
        {running ? (
          <Button label="Kill the app" icon="close" onPress={handset.kill} />
        ) : (
          <Button label="Launch the app" icon="play" onPress={handset.open} />
        )}
      </div>
    </Card>
  );
}
