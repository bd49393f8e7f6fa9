import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Preferences} from '@fobless/protocol';
import {sql} from 'kysely';
import {SMTPServer} from 'smtp-server';
import {outcomeOf} from '../../test/support/outcomes';
import {receiveSignInMail, signInMailsTo} from '../../test/support/signInMails';
import {
  clientOf,
  fromNewPhone,
  newEmail,
  newPhone,
  pair,
  signIn,
} from '../../test/support/testClient';
import {startTestServer, type TestServer} from '../../test/support/testServer';
import {until} from '../../test/support/until';
import {inTransaction} from '../database/transaction';
import {enqueue} from '../jobs/job';
import {alertMailJob} from './alertMail';
import {createMailer, sendLetter} from './mailer';
import {hurryMailJob} from './mailJobs';
import {signInMailJob} from './signInMail';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const query = (text: string) => server.context.pool.query(text);
const mailTo = (email: string, subject: RegExp) =>
  until(() =>
    server.inbox.mailsTo(email).find(mail => subject.test(mail.subject)),
  );

async function alertMail(event: object, preferences: Partial<Preferences>) {
  const {api, user} = await signIn(server);
  const {vehicleId} = await pair(server, api);
  await api.saveSettings({vehicleId, nickname: 'Van'});
  await api.savePreferences(preferences);
  const at = Date.parse('2027-01-07T02:30Z');
  await enqueue(server.context.db, alertMailJob, {
    vehicleId,
    type: 'tow',
    at,
    lat: 48,
    lon: 11,
    value: 61,
    ...event,
  });
  const {subject, text} = await mailTo(user.email, /: Van$/);
  return `${subject}\n${text}`;
}

test.each([
  [
    {},
    {timeZone: 'America/Chicago', distanceUnit: 'mi'},
    /^Tow alert: Van.*moved 200 ft.*January 6, 2027.*8:30.*48\.00000, 11\.00000/s,
  ],
  [
    {},
    {timeZone: 'Europe/Madrid', language: 'es'},
    /^Alerta de remolque: Van.*se movió 61 m.*7 de enero de 2027.*3:30/s,
  ],
  [{value: null}, {timeZone: 'Mars/Olympus'}, /was tilted.*2:30.*UTC/s],
  [
    {type: 'alarm', value: 1, lat: null, lon: null},
    {},
    /^Alarm: Van.*The trunk.*position is not known/s,
  ],
  [{type: 'alarm', value: 9}, {}, /The alarm of Van went off/],
  [{type: 'sos', value: null}, {}, /^SOS: Van/],
] as const)(
  'words the alert %j for an owner with %j',
  async (event, preferences, wording) => {
    expect(await alertMail(event, preferences)).toMatch(wording);
  },
);

test('the sign-in mail comes in the language asked for, as text and HTML', async () => {
  const {subject, html, code, link} = await receiveSignInMail(
    server,
    newEmail(),
    'es',
  );
  expect(subject).toBe('Inicia sesión en Fobless');
  expect(html).toContain(`>${code}<`);
  expect(html).toContain(`href="${link}"`);
});

test.each([
  ['<b>"Ñu" & 🚙</b>', '<b>"Ñu" & 🚙</b>'],
  ['A\r\nBcc: spy@example.com', 'A Bcc: spy@example.com'],
  ['=?utf-8?Q?a=0D=0Ab?=', '= ?utf-8?Q?a=0D=0Ab?='],
])('the nickname %j and a phone’s name stay text', async (nickname, shown) => {
  const {api, user} = await signIn(server);
  const {unit, vehicleId} = await pair(server, api);
  await api.saveSettings({vehicleId, nickname});
  const second = await signIn(server, user.email, newPhone('<img src=x>'));
  await pair(server, second.api, unit);

  const mail = await mailTo(user.email, /key to (?!your car)/);
  expect(mail.subject).toBe(`A new phone is a key to ${shown}`);
  expect(mail.text).toContain('“<img src=x>”');
  expect(mail.html).toContain('&#60;img src=x&#62;');
  expect(mail.html).not.toMatch(/<b>|<img/);
  expect(server.inbox.mailsTo('spy@example.com')).toEqual([]);
});

test('after a long SMTP outage, a mail goes out at the next minute with a fresh code', async () => {
  const email = newEmail();
  const api = clientOf(server.url);
  await until(
    async () =>
      (
        await query(
          `select from graphile_worker.jobs where task_identifier <> 'hurry-mail'`,
        )
      ).rowCount === 0,
  );
  await server.inbox.stop();
  await api.requestSignInMail({email, language: 'en'});
  // As the queue would leave it after a day of failures.
  const [job] = await until(async () => {
    const {rows} = await query(`
      update graphile_worker._private_jobs set attempts = 12, run_at = now() + interval '6 hours'
      where last_error is not null and locked_at is null returning payload`);
    return rows.length > 0 && rows;
  });
  expect(job.payload).toEqual({email, language: 'en'});

  await server.inbox.start();
  await hurryMailJob.run({}, server.context);
  const {code} = await until(() => signInMailsTo(server, email)[0]);
  expect(
    await outcomeOf(api.signInWithCode({...fromNewPhone(), email, code})),
  ).toBe('ok');
});

test('a mail whose process was killed is taken over within minutes', async () => {
  const email = newEmail();
  await inTransaction(server.context, async ({db}) => {
    await enqueue(db, signInMailJob, {email, language: 'en'}, {key: 'orphan'});
    await sql`
      update graphile_worker._private_jobs
      set attempts = 1, locked_by = 'killed', locked_at = now() - interval '4 minutes'
      where key = 'orphan'`.execute(db);
  });

  await hurryMailJob.run({}, server.context);
  expect(await mailTo(email, /./)).toMatchObject({
    subject: 'Sign in to Fobless',
  });
});

test.each([
  [550, '5.1.1 No such user', 'dropped'],
  [550, '5.7.1 Relaying denied', 'tried again'],
  [451, '4.7.1 Greylisted', 'tried again'],
])('a mail refused with %i %s is %s', async (responseCode, reply, fate) => {
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(Object.assign(new Error(`${reply} <${address}>`), {responseCode})),
  });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const {settings, log} = server.context;
  const mailer = createMailer({...settings, smtpUrl});

  const outcome = await sendLetter(
    {mailer, log},
    {to: 'owner@example.com', language: 'en', subject: 'Hello', blocks: []},
  ).then(
    () => 'dropped',
    error => `tried again: ${error.message}`,
  );
  await new Promise<void>(closed => relay.close(closed));
  expect(outcome).toContain(fate);
  expect(outcome).not.toContain('owner@example.com');
});

test('an alert goes out ahead of the sign-in mails that wait', async () => {
  const {api, user} = await signIn(server);
  const {vehicleId} = await pair(server, api);
  const email = newEmail();
  await inTransaction(server.context, async ({db}) => {
    for (let count = 0; count < 30; count++) {
      await enqueue(db, signInMailJob, {email, language: 'en'});
    }
    await sql`
      update graphile_worker._private_jobs set run_at = now() - interval '1 second'
      where run_at = now()`.execute(db);
    await enqueue(db, alertMailJob, {
      vehicleId,
      type: 'tow',
      at: Date.now(),
      lat: 48,
      lon: 11,
      value: 61,
    });
  });

  const alert = await mailTo(user.email, /^Tow/);
  const waiting = await until(() => server.inbox.mailsTo(email)[20]);
  const {mails} = server.inbox;
  expect(mails.indexOf(alert)).toBeLessThan(mails.indexOf(waiting));
});
