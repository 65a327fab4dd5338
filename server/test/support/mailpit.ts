import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '#platform/startup/free_port.ts';

/** A real SMTP server. `inbox()` lists what it took, newest first, each with its text and headers. */
export async function startMailpit(smtpPort = 0) {
  const [smtp, http] = [`127.0.0.1:${smtpPort || (await freePort())}`, `127.0.0.1:${await freePort()}`];
  const program = spawn(
    'mailpit',
    ['--smtp', smtp, '--listen', http, '--disable-version-check', '--smtp-disable-rdns'],
    {
      stdio: 'ignore',
    },
  );
  const read = async (path) => (await fetch(`http://${http}/api/v1/${path}`)).json();
  while (program.exitCode === null && !(await read('messages').catch(() => null))) await sleep(50);
  const open = async ({ ID }) => {
    const { To, Subject, Text } = await read(`message/${ID}`);
    return { to: To[0].Address, subject: Subject, text: Text, headers: await read(`message/${ID}/headers`) };
  };
  return {
    url: `smtp://${smtp}`,
    inbox: async () => Promise.all((await read('messages')).messages.map(open)),
    stop: () => void program.kill(),
  };
}
