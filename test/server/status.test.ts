import {mintUnit, pair, signIn} from '../support/testClient';
import {holdOpen} from '../support/testDatabase';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {LivePhone} from './support/LivePhone';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, metric} = withServer();

const at = (lat: number, ageS = 0) => ({
  position: {lat, lon: 11, speedKmh: 50, heading: 0, ageS},
});

describe('a watching phone', () => {
  it('sees the car come, move and go', async () => {
    const car = await pairedCar();
    const phone = await LivePhone.watch(server.url, car);
    expect(phone.status).toMatchObject({online: false, state: null});

    const link = await ScriptedUnit.logIn(server.url, car.unit);
    await until(() => phone.status?.online);
    await link.state(1, at(48.1));
    await link.state(2, at(48.2));
    await link.leave();
    await until(() => !phone.status?.online);
    expect(
      phone.statuses.map(({online, state}) => [online, state?.position?.lat]),
    ).toEqual([
      [false, undefined],
      [true, undefined],
      [true, 48.1],
      [true, 48.2],
      [false, 48.2],
    ]);
  });

  it('sees a state while the database cannot take it', async () => {
    const car = await onlineCar();
    const phone = await LivePhone.watch(server.url, car);
    const held = await holdOpen(
      server.database.url,
      'lock table vehicle_states in exclusive mode',
    );
    await car.link.state(1, {locked: false});
    const state = await until(() => phone.status?.state);
    await held.commit();
    expect(state.locked).toBe(false);
  });

  it('hears no more of a car once it names another', async () => {
    const car = await onlineCar();
    const phone = await LivePhone.watch(server.url, car);
    const other = await pair(server, car.api);
    phone.socket.emit('watch', [other.vehicleId]);
    await until(() => phone.status?.vehicleId === other.vehicleId);

    await car.link.state(1);
    await car.api.savePreferences({language: 'es'});
    await phone.hearsOf('account');
    expect(phone.status?.vehicleId).toBe(other.vehicleId);
  });

  it('is cut off when it floods', async () => {
    const phone = await LivePhone.watch(server.url, await pairedCar());
    Array.from({length: 400}, () => phone.socket.emit('watch', 'nonsense'));
    await until(() => phone.socket.disconnected);
    expect(await metric('phones_dropped_total{reason="too_fast"}')).toBe(1);
  });
});

describe("a phone's socket", () => {
  it.each([['unknown'], [undefined], [{}]])(
    'is refused the token %j',
    async token => {
      const phone = new LivePhone(server.url, token);
      await until(() => phone.expired);
      expect(phone.socket.connected).toBe(false);
    },
  );

  it("closes at sign-out, and the account's other phone stays", async () => {
    const car = await pairedCar();
    const second = await signIn(server, car.user.email);
    const staying = await LivePhone.watch(server.url, car);
    const leaving = await LivePhone.watch(server.url, {...car, ...second});
    await second.api.signOut({});
    await until(() => leaving.socket.disconnected);
    expect([leaving.expired, staying.socket.connected]).toEqual([true, true]);
  });
});

describe('the state', () => {
  it('goes by its number and not by arrival, across links too', async () => {
    const {api, link, unit, vehicleId} = await onlineCar();
    await link.state(2 ** 32 + 7, {locked: false});
    await link.state(6);
    const again = await ScriptedUnit.logIn(server.url, unit);
    await again.state(5);
    await again.state(9, {epoch: 99});
    expect((await api.readStatus({vehicleId})).state).toMatchObject({
      seq: 2 ** 32 + 7,
      locked: false,
    });

    const wiped = await ScriptedUnit.logIn(server.url, {...unit, epoch: 2});
    await wiped.state(1, {epoch: 2, configVersion: 2});
    expect((await api.readStatus({vehicleId})).state).toMatchObject({
      epoch: 2,
      seq: 1,
      locked: true,
    });
  });

  it('tells the last fix from the last contact', async () => {
    const {api, link, vehicleId} = await onlineCar();
    await link.state(1, at(48, 600));
    const {online, state} = await api.readStatus({vehicleId});
    expect(online).toBe(true);
    expect(state!.updatedAt - state!.position!.fixAt).toBe(600_000);
  });

  it("hides from a car's buyer what it reported under its seller", async () => {
    const seller = await onlineCar();
    await seller.link.state(1, at(48.5));
    await seller.api.unpair({
      vehicleId: seller.vehicleId,
      proof: seller.proof('unpair'),
    });
    await seller.link.next('config');
    const {api, vehicle, vehicleId} = await pairedCar(seller.unit);
    await seller.link.next('config');

    await seller.link.state(2, at(48.6));
    expect(await api.readStatus({vehicleId})).toMatchObject({
      online: true,
      state: null,
    });
    await seller.link.state(3, {configVersion: vehicle.configVersion});
    expect((await api.readStatus({vehicleId})).state?.seq).toBe(3);
  });

  it('is online at once for a unit that was linked before it was paired', async () => {
    const unit = await mintUnit(server);
    await ScriptedUnit.logIn(server.url, unit);
    const {api} = await pairedCar(unit);
    expect((await api.listVehicles({})).statuses).toMatchObject([
      {online: true},
    ]);
  });
});
