import type {SimulatedCar} from '../../car/SimulatedCar';
import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Switch} from '../parts/Switch';

export const UnitCard = ({car}: {car: SimulatedCar}) => (
  <Card title="The unit" icon="chip">
    <Switch label="GPS" value={car.motion.gpsOn} />
    <Switch label="Mobile signal" value={car.mobileSignal} />
    <Switch label="Answers commands" value={car.hearsCommands} />
    <div className="cluster">
      <Button
        label="Restart the unit"
        icon="restart"
        onPress={() => car.restart()}
      />
      <Button
        label="Wipe the unit"
        icon="eraser"
        tone="danger"
        onPress={() => car.wipe()}
      />
    </div>
  </Card>
);
