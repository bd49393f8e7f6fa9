import {useState} from 'react';
import type {DriveFix} from '../../car/CarMotion';
import type {SimulatedCar} from '../../car/SimulatedCar';
import {townDrive} from '../../map/townDrive';
import {readDrive} from '../../replay/readDrive';
import {Observable} from '../../standins/Observable';
import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {Chip} from '../parts/Chip';
import {ChoiceRow} from '../parts/Choice';
import {FileButton} from '../parts/FileButton';
import {Row} from '../parts/Row';
import {Slider} from '../parts/Slider';
import {useValue} from '../parts/useValue';

export function DrivingCard({car}: {car: SimulatedCar}) {
  const {body, motion} = car;
  const [live] = useState(() => new Observable(true));
  const speedKmh = useValue(motion.speedKmh);
  const progress = useValue(motion.progress);
  const playing = progress !== null && (
    <Chip icon="play" tone="accent" label={`${Math.round(progress * 100)}%`} />
  );

  const drive = (fixes: DriveFix[]) =>
    live.get() ? motion.play(fixes) : car.driveEarlier(fixes);

  return (
    <Card title="Driving" icon="steering" aside={playing}>
      <Row label="Speed" hint={`${speedKmh} km/h`}>
        <Slider
          label="Speed"
          value={speedKmh}
          valueText={`${speedKmh} km/h`}
          max={200}
          disabled={progress !== null}
          onChange={kmh => {
            body.set({ignitionOn: true});
            motion.speedKmh.set(kmh);
          }}
        />
      </Row>
      <ChoiceRow
        label="Drives play"
        value={live}
        options={[
          [true, 'Live'],
          [false, 'At once'],
        ]}
      />
      <div className="cluster">
        {playing ? (
          <Button label="Park" icon="stop" onPress={() => motion.endDrive()} />
        ) : (
          <Button
            label="Drive round town"
            icon="city-variant-outline"
            onPress={() => drive(townDrive())}
          />
        )}
        <FileButton
          label="Drive a CSV or GPX file"
          onLoad={text => drive(readDrive(text))}
        />
      </div>
    </Card>
  );
}
