const SETTINGS = `Settings come from the environment. Give every command the same DATA_DIR, DATABASE_URL and S3_
settings as the server. They are all listed in docs/operating.md.`;

/** @type {Record<string, { form: string, summary: string, details: string, flag?: string, takes?: string }>} */
export const COMMANDS = {
  start: {
    form: 'start [--local]',
    flag: '--local',
    summary: 'Serve the app and its API',
    details: `A deployment needs PUBLIC_URL, and SMTP_URL or SMS_GATEWAY_URL to send sign-in codes.
With --local, the server listens on this machine only, the code 000000 signs in any address, and
payments are pretended. It uses PORT (4600) and DATA_DIR, and runs its own PostgreSQL there unless
DATABASE_URL is set.`,
  },
  backup: {
    form: 'backup <file>',
    takes: 'file',
    summary: 'Write the database and every stored file to a new archive',
    details: `The server may be running or stopped. The archive is not encrypted, and holds everyone's private
data and the server's signing key.`,
  },
  restore: {
    form: 'restore <file>',
    takes: 'file',
    summary: 'Load an archive into an empty DATA_DIR',
    details: `DATABASE_URL and S3_BUCKET, if set, must be empty too. The whole archive is checked first.
A backup from an earlier release is migrated as it is restored.`,
  },
  moderator: {
    form: 'moderator <handle> [--remove]',
    flag: '--remove',
    takes: 'handle',
    summary: 'Make someone a moderator, or end that role',
    details: 'They must have signed up. The server may be running or stopped.',
  },
};

/** @type {(name: string) => string} */
export function helpFor(name) {
  const command = COMMANDS[name];
  if (command)
    return `Usage: vitrine ${command.form}\n\n${command.summary}.\n${command.details}\n\n${SETTINGS}`;
  const lines = Object.values(COMMANDS).map(({ form, summary }) => `  ${form.padEnd(31)}${summary}`);
  return `Usage: vitrine <command>\n\n${lines.join('\n')}\n\n"vitrine <command> --help" says more, and --version prints the release.\n${SETTINGS}`;
}
