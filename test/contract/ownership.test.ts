import {ENDPOINT_NAMES, endpoints, pathParamsOf} from '@fobless/protocol';
import {registration} from '../support/testClient';
import {event} from './support/ScriptedUnit';
import {contract, refusalOf} from './support/world';

const IN_SESSION = ENDPOINT_NAMES.filter(name => !('open' in endpoints[name]));
const ON_A_THING = IN_SESSION.filter(
  name => pathParamsOf(endpoints[name]).length > 0,
);

const all = (names: string[], code: string) =>
  Object.fromEntries(names.map(name => [name, code]));

contract('every endpoint', world => {
  /** Calls each with valid input about an owner's things, and gives the refusals. */
  async function refusals(api: any, names: typeof ENDPOINT_NAMES) {
    const owner = await world.ownerWithScriptedUnit();
    const {vehicleId} = owner;
    await owner.report(event('tow'), {kind: 'trip_start'});
    const known: any = {
      ...owner.order('unlock'),
      ...(await registration(owner.api, owner.unit)),
      eventId: (await owner.api.listEvents({vehicleId})).items[0].id,
      tripId: (await owner.api.listTrips({vehicleId})).items[0].id,
      phoneId: (await owner.api.listKeyHolders({vehicleId})).holders[0].phoneId,
      password: 'a longer new one',
      proofs: [],
      minutes: 5,
      throughSeq: 1,
      after: 0,
      at: Date.now(),
      lat: null,
      lon: null,
    };
    const codes: Record<string, string> = {};
    for (const name of names) {
      codes[name] = await refusalOf(
        api[name](endpoints[name].input.parse(known)),
      );
    }
    return codes;
  }

  test('that is not open takes a session', async () => {
    const {api} = world.signedOut();
    expect(await refusals(api, IN_SESSION)).toEqual(
      all(IN_SESSION, 'session_expired'),
    );
  });

  test("finds nothing of another account's", async () => {
    const {api} = await world.signIn();
    expect(await refusals(api, ON_A_THING)).toEqual(
      all(ON_A_THING, 'not_found'),
    );
  });
});
