import {readRssi} from '../../replay/readRssi';
import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Chip} from '../parts/Chip';
import {Choice} from '../parts/Choice';
import {FileButton} from '../parts/FileButton';
import {Icon} from '../parts/Icon';
import {Slider} from '../parts/Slider';
import {usePolled, useValue} from '../parts/useValue';
import type {Scene} from '../world/World';
import {CarState} from './CarState';
import {DISTANCES_M, RULER} from './distances';

const LAST_STOP = DISTANCES_M.length - 1;

export function DistanceCard({world, car, handset: {radio}}: Scene) {
  const distance = radio.distanceTo(car.serial);
  const body = useValue(car.body.state);
  const metres = useValue(distance);
  const playing = useValue(radio.playing);
  const rssi = usePolled(() => radio.signalFrom(car.serial));
  const signal =
    rssi === null ? (
      <Chip icon="bluetooth-off" label="No signal" />
    ) : (
      <Chip icon="bluetooth-connect" tone="accent" label={`−${-rssi} dBm`} />
    );
  const carChoice = (
    <Choice
      label="Car"
      value={world.inView}
      options={world.cars.map(each => [each, each.name])}
    />
  );

  return (
    <Card
      title="Distance from the car"
      icon="walk"
      aside={
        <>
          {signal}
          {carChoice}
        </>
      }>
      <div className="walk">
        <span className={`disc ${body.locked ? 'primary' : 'good'}`}>
          <Icon name="car-hatchback" />
        </span>
        <div>
          <Slider
            label="Distance from the car"
            value={DISTANCES_M.indexOf(metres)}
            valueText={`${metres} m`}
            max={LAST_STOP}
            disabled={playing}
            onChange={stop => distance.set(DISTANCES_M[stop] ?? metres)}
          />
          <div className="ruler" aria-hidden>
            {RULER.map(({at, label}) => (
              <small
                key={at}
                style={{
                  left: `${(100 * DISTANCES_M.indexOf(at)) / LAST_STOP}%`,
                }}>
                {label}
              </small>
            ))}
          </div>
        </div>
        <strong>{playing ? 'File' : `${metres} m`}</strong>
      </div>
      <div className="cluster">
        <CarState body={body} />
        {playing ? (
          <Button
            label="Stop the recording"
            icon="stop"
            onPress={() => radio.stopRecording()}
          />
        ) : (
          <FileButton
            label="Play an RSSI file"
            onLoad={text => radio.playRecording(readRssi(text))}
          />
        )}
      </div>
    </Card>
  );
}
