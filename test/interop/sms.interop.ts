import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { findFreePort } from '@handfast/dev/stack/ports';
import { waitUntil } from '@handfast/dev/stack/wait';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPhonePerson, startServerForFile } from '../support/fixtures';

const [adminPort, boxPort, smscPort, sendPort] = [
  await findFreePort(),
  await findFreePort(),
  await findFreePort(),
  await findFreePort(),
];

const KANNEL_CONFIG = `
group = core
admin-port = ${adminPort}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${boxPort}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smscPort}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
global-sender = Handfast
bearerbox-host = 127.0.0.1
sendsms-port = ${sendPort}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = handfast
password = test
concatenation = true
max-messages = 20
`;

const server = await startServerForFile({
  env: { SMS_URL: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms?username=handfast&password=test` },
});
const processes: ChildProcess[] = [];
let getSmscLog: () => string;

/** Starts `program`, waits until its log matches `readyPattern`, and returns a getter for the log. */
async function startProgram(program: string, args: string[], readyPattern: RegExp) {
  const child = spawn(program, args, { stdio: ['pipe', 'ignore', 'pipe'] });
  processes.push(child);
  let log = '';
  child.stderr.setEncoding('utf8').on('data', (chunk) => (log += chunk));
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`${program} exited with code ${child.exitCode}: ${log}`);
    return readyPattern.test(log);
  });
  return () => log;
}

/** Returns the payload of the concatenated SMS to `contact`, or null until every part has arrived. */
function reassembleMessage(contact: string): Buffer | null {
  const matches = getSmscLog().matchAll(new RegExp(`\\${contact} udh (\\S+) data (\\S+)>`, 'g'));
  const parts = [...matches].map(([, header, data]) => {
    const [partCount, partNumber] = unescapeBuffer(header, true).subarray(-2);
    return { partCount, partNumber, payload: unescapeBuffer(data, true) };
  });
  if (parts.length !== parts[0]?.partCount) return null;
  return Buffer.concat(
    parts.sort((first, second) => first.partNumber - second.partNumber).map(({ payload }) => payload),
  );
}

beforeAll(async () => {
  const configFile = join(server.tempDirectory, 'kannel.conf');
  await writeFile(configFile, KANNEL_CONFIG);
  await startProgram('/usr/sbin/bearerbox', [configFile], /Start-up done/);
  await startProgram('/usr/sbin/smsbox', [configFile], /Connected to bearerbox/);
  getSmscLog = await startProgram(
    '/usr/lib/kannel/test/fakesmsc',
    ['-H', '127.0.0.1', '-r', String(smscPort), '-m', '0', '1 2 text unused'],
    /fakesmsc starting/,
  );
});

afterAll(async () => {
  const runningProcesses = processes.filter((child) => child.kill('SIGKILL'));
  await Promise.all(runningProcesses.map((child) => once(child, 'exit')));
});

test.each([
  [
    'non-Latin',
    'Договор купли-продажи автомобиля, 売買契約書, عقد بيع سيارة مستعملة, и ещё несколько слов',
    'utf-16be',
  ],
  ['GSM', 'Sale of a 2016 hatchback, with winter tyres & a roof box, 100% paid on delivery', 'utf-8'],
])(
  'a long %s invitation passes through Kannel with its title and a working link',
  async (_name, title, encoding) => {
    const [owner, invitee] = [await signUp(server, createPerson('Marta Okafor')), createPhonePerson('Ivan')];
    await createSentAgreement(server, owner, { title, participants: [invitee] });
    await waitUntil(() => reassembleMessage(invitee.contact) !== null);
    const text = new TextDecoder(encoding).decode(reassembleMessage(invitee.contact)!);
    const linkToken = /\/s#([\w-]+)/.exec(text)![1];
    expect(text).toContain(title);
    expect((await server.api.readLink({ linkToken })).title).toBe(title);
  },
);
