import {Button} from '../parts/Button';
import {Card} from '../parts/Card';
import {ChoiceRow} from '../parts/Choice';
import {Row} from '../parts/Row';
import {usePolled} from '../parts/useValue';
import type {Scene} from '../world/World';

const SCRIPTED = [
  {type: 'tow', label: 'Tow', icon: 'tow-truck'},
  {type: 'speeding', label: 'Speeding', icon: 'speedometer'},
  {type: 'sos', label: 'SOS', icon: 'phone-alert-outline'},
] as const;

const SAMPLE_HISTORY = {trips: 40, alerts: 60};

export function BackendCard({world: {backend}, car, handset}: Scene) {
  const {cloud} = backend;
  const memory = typeof cloud === 'string' ? null : cloud;
  const accountId = usePolled(() => handset.accountId());
  const vehicleId = usePolled(() => handset.vehicleIdOf(car.serial));

  return (
    <Card title="The backend" icon="cloud-outline">
      <Row label="Scripted alert" hint="Not stored">
        <div className="cluster">
          {SCRIPTED.map(({type, ...look}) => (
            <Button
              key={type}
              {...look}
              disabled={!vehicleId}
              onPress={() =>
                vehicleId &&
                handset.app?.alerts.emit(
                  type,
                  vehicleId,
                  car.motion.place.get(),
                )
              }
            />
          ))}
        </div>
      </Row>
      {memory && (
        <ChoiceRow
          label="Cloud commands"
          value={memory.commandMode}
          options={[
            ['normal', 'Passed on'],
            ['refuse', 'Refused'],
            ['silent', 'Lost'],
          ]}
        />
      )}
      <div className="cluster">
        <Button
          label="Expire the session"
          icon="timer-sand-complete"
          disabled={!accountId}
          onPress={() => accountId && backend.expireSessions(accountId)}
        />
        {memory && (
          <Button
            label="Add sample history"
            icon="history"
            disabled={!vehicleId}
            onPress={() => memory.seedHistory(car.serial, SAMPLE_HISTORY)}
          />
        )}
      </div>
    </Card>
  );
}
