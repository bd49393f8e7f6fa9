import {fromNewPhone, newPhone, PASSWORD} from '../support/testClient';
import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

contract('an account', world => {
  test('preferences change one at a time, and the unit gets those of its SMS', async () => {
    const {api, user, vehicle} = await world.pair();
    const version = async () =>
      (await api.listVehicles({})).vehicles[0].configVersion;

    await api.savePreferences({timeZone: 'Europe/Madrid'});
    expect(await version()).toBe(vehicle.configVersion);
    expect(await api.savePreferences({distanceUnit: 'mi'})).toEqual({
      ...user,
      timeZone: 'Europe/Madrid',
      distanceUnit: 'mi',
    });
    expect(await version()).toBe(vehicle.configVersion + 1);
  });

  test('a new password ends the other sessions and leaves their keys', async () => {
    const other = await world.pair();
    const {api, user} = await world.signIn(other.user.email);
    const signIn = (password: string) =>
      api.signInWithPassword({...fromNewPhone(), email: user.email, password});

    expect(await refusalOf(api.setPassword({password: 'short'}))).toBe(
      'invalid_input: password',
    );
    await api.setPassword({password: 'a longer new one'});

    expect(await refusalOf(other.api.readAccount({}))).toBe('session_expired');
    expect(await refusalOf(signIn(PASSWORD))).toBe('wrong_credentials');
    expect((await signIn('a longer new one')).user.id).toBe(user.id);
    expect(
      await api.listKeyHolders({vehicleId: other.vehicleId}),
    ).toMatchObject({
      holders: [{keyId: other.keyId, revokedInVersion: null}],
    });
  });

  test.each(['live', 'expired'])(
    "signing out of a %s session revokes the phone's key",
    async session => {
      const leaving = await world.pair();
      const {api} = await world.signIn(leaving.user.email);
      if (session === 'expired') {
        await api.setPassword({password: 'a longer new one'});
      }
      await leaving.api.signOut({});

      expect(await refusalOf(leaving.api.readAccount({}))).toBe(
        'session_expired',
      );
      const {command} = await api.sendCommand(leaving.order('unlock'));
      expect(command.error).toBe('key_not_recognised');
    },
  );

  test('a removed phone is listed until the car confirms', async () => {
    const {api, car, unit, user, vehicleId} = await world.ownerWithCar();
    const lost = await world.pair(
      await world.signIn(user.email, newPhone('Lost')),
      unit,
    );
    const holders = async () => (await api.listKeyHolders({vehicleId})).holders;
    const [own, other] = await holders();
    expect(own).toMatchObject({isThisPhone: true, lastUsedAt: null});
    expect(other).toMatchObject({isThisPhone: false, name: 'Lost'});

    car.mobileSignal.set(false);
    await api.removePhone({phoneId: other.phoneId});
    expect(await refusalOf(lost.api.readAccount({}))).toBe('session_expired');
    expect(await holders()).toEqual([
      own,
      {...other, revokedInVersion: lost.vehicle.configVersion + 1},
    ]);

    car.mobileSignal.set(true);
    await until(async () => (await holders()).length === 1);
    expect(await holders()).toEqual([own]);
  });

  test('deleting it takes a key to every car, and frees their units', async () => {
    const first = await world.pair();
    const second = await world.pair(first);
    const {api, user} = first;
    const [one, two] = [first, second].map(({vehicleId, proof}) => ({
      vehicleId,
      proof: proof('unpair'),
    }));

    expect(await refusalOf(api.deleteAccount({proofs: [one]}))).toBe(
      'key_required',
    );
    expect(
      await refusalOf(
        api.deleteAccount({proofs: [one, {...two, proof: one.proof}]}),
      ),
    ).toBe('key_not_recognised');
    expect((await api.listVehicles({})).vehicles).toHaveLength(2);

    await api.deleteAccount({proofs: [one, two]});
    expect(await refusalOf(api.readAccount({}))).toBe('session_expired');
    expect(await refusalOf(world.signIn(user.email))).toBe('wrong_credentials');
    const buyer = await world.pair(undefined, second.unit);
    expect(buyer.vehicleId).not.toBe(second.vehicleId);
  });
});
