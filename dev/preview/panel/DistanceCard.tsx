import type {SimulatedCar} from '../../car/SimulatedCar';
import {readRssi} from '../../replay/readRssi';
import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Chip} from '../parts/Chip';
import {FileButton} from '../parts/FileButton';
import {Icon} from '../parts/Icon';
import {Slider} from '../parts/Slider';
import {useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';
import {CarState} from './CarState';
import {DISTANCES_M, RULER} from './distances';

const LAST_STOP = DISTANCES_M.length - 1;

interface Props {
  car: SimulatedCar;
  handset: Handset;
}

export function DistanceCard({car, handset: {radio, distance}}: Props) {
  const body = useValue(car.body.state);
  const metres = useValue(distance);
  const playing = useValue(radio.playing);
  const rssi = useValue(radio.lastRssi);
  const signal =
    rssi === null ? (
      <Chip icon="bluetooth-off" label="No Bluetooth link" />
    ) : (
      <Chip icon="bluetooth-connect" tone="accent" label={`−${-rssi} dBm`} />
    );

  return (
    <Card title="Distance from the car" icon="walk" aside={signal}>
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
