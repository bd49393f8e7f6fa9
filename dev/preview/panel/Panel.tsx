import {Card} from '../parts/Card';
import {PermissionRows} from '../parts/PermissionRows';
import {useValue} from '../parts/useValue';
import type {World} from '../world/World';
import {BackendCard} from './BackendCard';
import {CarCard} from './CarCard';
import {DisplayCard} from './DisplayCard';
import {DistanceCard} from './DistanceCard';
import {DrivingCard} from './DrivingCard';
import {FirstSteps} from './FirstSteps';
import {Masthead} from './Masthead';
import {PhoneCard} from './PhoneCard';
import {SentCard} from './SentCard';
import {UnitCard} from './UnitCard';

export function Panel({world}: {world: World}) {
  const {car, display} = world;
  const handset = useValue(world.inHand);
  return (
    <section className="panel" aria-label="Panel">
      <Masthead world={world} />
      <FirstSteps world={world} handset={handset} />
      <DistanceCard car={car} handset={handset} />
      <div className="columns">
        <div>
          <SentCard world={world} handset={handset} />
          <PhoneCard handset={handset} />
          <Card title="Permissions" icon="shield-account-outline">
            <PermissionRows phone={handset.phone} />
          </Card>
          <DisplayCard display={display} />
        </div>
        <div>
          <CarCard car={car} />
          <DrivingCard car={car} />
          <UnitCard car={car} />
          <BackendCard world={world} handset={handset} />
        </div>
      </div>
    </section>
  );
}
