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
  const car = useValue(world.inView);
  const handset = useValue(world.inHand);
  const scene = {world, car, handset};
  return (
    <section className="panel" aria-label="Panel">
      <Masthead world={world} />
      <FirstSteps {...scene} />
      <div className="pinned">
        <DistanceCard {...scene} />
      </div>
      <div className="columns">
        <div>
          <SentCard {...scene} />
          <PhoneCard handset={handset} />
          <Card title="Permissions" icon="shield-account-outline">
            <PermissionRows phone={handset.phone} />
          </Card>
          <DisplayCard display={world.display} />
        </div>
        <div>
          <CarCard car={car} />
          <DrivingCard car={car} />
          <UnitCard car={car} />
          <BackendCard {...scene} />
        </div>
      </div>
    </section>
  );
}
