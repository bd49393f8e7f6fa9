import {
  fromNewPhone,
  newEmail,
  newPhone,
  PASSWORD,
} from '../support/testClient';
import {until} from '../support/until';
import {contract, refusalOf} from './support/world';

contract('signing in', world => {
  async function mailed(email = newEmail()) {
    const {api} = world.signedOut();
    await api.requestSignInMail({email, language: 'en'});
    const {text} = await until(() => world.backend.mailsTo(email)[0]);
    const code = text.match(/^\d{6}$/m)![0];
    const token = text.match(/token=([\w-]+)/)![1];
    return {api, email, code, token};
  }

  test('a password gives a session, however the address is typed', async () => {
    const {user} = await world.signIn();
    const again = await world.signIn(`  ${user.email.toUpperCase()} `);
    expect(await again.api.readAccount({})).toEqual({
      ...user,
      hasPassword: true,
    });
    expect(again.alertCursor).toBe(0);
  });

  test('a wrong password and an unknown address are refused alike', async () => {
    const {api, user} = await world.signIn();
    const attempt = (email: string, password: string) =>
      refusalOf(api.signInWithPassword({...fromNewPhone(), email, password}));
    expect(await attempt(user.email, 'not the one')).toBe('wrong_credentials');
    expect(await attempt(newEmail(), PASSWORD)).toBe('wrong_credentials');
    expect(await attempt('no address', PASSWORD)).toBe('invalid_input: email');
  });

  test('a mailed code creates the account, and works once', async () => {
    const {api, email, code, token} = await mailed();
    const preferences = {
      language: 'es',
      distanceUnit: 'mi',
      timeZone: 'America/Chicago',
    } as const;
    const withCode = (typed: string) =>
      api.signInWithCode({phone: newPhone(), preferences, email, code: typed});
    const wrong = code.replace(/^\d/, digit => `${(Number(digit) + 1) % 10}`);

    expect(await refusalOf(withCode(wrong))).toBe('wrong_code');
    const {user} = await withCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(user).toMatchObject({...preferences, email, hasPassword: false});
    expect(await refusalOf(withCode(code))).toBe('code_expired');
    expect(
      await refusalOf(api.signInWithLink({...fromNewPhone(), token})),
    ).toBe('code_expired');
  });

  test('a mailed link opens an account as it is, and works once', async () => {
    const owner = await world.signIn();
    const user = await owner.api.savePreferences({distanceUnit: 'mi'});
    const {api, token} = await mailed(user.email);
    const withLink = () => api.signInWithLink({...fromNewPhone(), token});
    expect((await withLink()).user).toEqual(user);
    expect(await refusalOf(withLink())).toBe('code_expired');
  });

  test("a phone's new session replaces its old one, and keeps its key", async () => {
    const phone = newPhone();
    const before = await world.pair(await world.signIn(undefined, phone));
    const {api} = await world.signIn(before.user.email, phone);
    expect(await refusalOf(before.api.readAccount({}))).toBe('session_expired');
    expect(
      await api.listKeyHolders({vehicleId: before.vehicleId}),
    ).toMatchObject({
      holders: [
        {keyId: before.keyId, isThisPhone: true, revokedInVersion: null},
      ],
    });
  });

  test('the clock is read without a session', async () => {
    const before = Date.now();
    const {now} = await world.signedOut().api.readTime({});
    expect(now).toBeGreaterThanOrEqual(before);
    expect(now).toBeLessThanOrEqual(Date.now());
  });
});
