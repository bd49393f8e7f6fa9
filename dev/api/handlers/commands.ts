import {
  ApiError,
  needsKey,
  objectionTo,
  type CheckedInputOf,
  type Command,
  type CommandError,
} from '@fobless/protocol';
import type {Backend, Handlers} from '../backend';
import {asStatus} from '../lookups';
import {proofFault} from '../proofs';
import type {VehicleRow} from '../tables';

type Request = CheckedInputOf<'sendCommand'>;
type Outcome = Pick<Command, 'status' | 'ackAt' | 'error'>;

const failed = (error: CommandError): Outcome => ({
  status: 'failed',
  ackAt: null,
  error,
});

async function carryOut(
  backend: Backend,
  vehicle: VehicleRow,
  request: Request,
): Promise<Outcome> {
  const {clock, commandMode, onlineUnits} = backend;
  const {id, type, expiresAt, proof} = request;
  const fault =
    commandMode.get() === 'refuse'
      ? 'rejected'
      : await objectionTo(request, clock.now(), (...claim) =>
          proofFault(backend, vehicle, ...claim),
        );
  const unit = onlineUnits.get(vehicle.facts.unitSerial);
  if (fault || !unit) {
    return failed(fault ?? 'car_offline');
  }
  return new Promise<Outcome>(resolve => {
    const cancelTimeout = clock.after(expiresAt - clock.now(), () =>
      resolve({status: 'timeout', ackAt: null, error: null}),
    );
    unit.awaitedResults.set(id, refusal => {
      cancelTimeout();
      resolve(
        refusal
          ? failed(refusal)
          : {status: 'acked', ackAt: clock.now(), error: null},
      );
    });
    if (commandMode.get() === 'normal') {
      unit.send({
        type: 'command',
        commandId: id,
        cmd: type,
        keyId: needsKey(type) && proof ? proof.keyId : null,
        deadlineUptimeMs: expiresAt - unit.startedAt,
      });
    }
  }).finally(() => unit.awaitedResults.delete(id));
}

export const commandHandlers = {
  async sendCommand(backend, request, {vehicle}) {
    const {id, vehicleId, type} = request;
    const name = `${vehicleId}/${id}`;
    const createdAt = backend.clock.now();
    const command =
      backend.commands.get(name) ??
      carryOut(backend, vehicle, request).then((outcome): Command => ({
        id,
        vehicleId,
        type,
        channel: 'cloud',
        createdAt,
        ...outcome,
      }));
    backend.commands.set(name, command);
    if ((await command).type !== type) {
      const message = 'Another command has this id.';
      throw new ApiError('invalid_input', {field: 'id', message});
    }
    return {command: await command, status: asStatus(backend, vehicle)};
  },
} satisfies Partial<Handlers>;
