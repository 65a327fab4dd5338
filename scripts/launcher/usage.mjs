const SETTINGS = `Settings come from the environment. Give every command the same DATA_DIR, DATABASE_URL and S3_
settings as the server. They are all listed in docs/operating.md.`;

/** @type {Record<string, { form: string, summary: string, details: string, flag?: string, verb?: string, takes?: string }>} */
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
    form: 'backup <file> [--plain]',
    flag: '--plain',
    takes: 'file',
    summary: 'Write the database and every stored file to a new archive',
    details: `The server may be running or stopped. The archive holds everyone's private data, and is encrypted
with BACKUP_PASSPHRASE. A deployment needs that passphrase, or --plain.`,
  },
  restore: {
    form: 'restore <file>',
    takes: 'file',
    summary: 'Load an archive into an empty DATA_DIR',
    details: `DATABASE_URL and S3_BUCKET, if set, must be empty too. The whole archive is checked first.
A backup from an earlier release is migrated as it is restored. An encrypted one needs
BACKUP_PASSPHRASE. Every session ends, and accounts deleted since are deleted again: if the old
server's files have moved, say where with FROM_DATA_DIR or FROM_S3_BUCKET.`,
  },
  'move-files': {
    form: 'move-files',
    summary: 'Move the stored files to the bucket or folder now set',
    details: `Stop every server, and run it with the new S3_ settings. It copies from where the files were, and
deletes nothing. If the old bucket has other keys, give them as FROM_S3_ACCESS_KEY_ID and
FROM_S3_SECRET_ACCESS_KEY. If it is interrupted, run it again.`,
  },
  checklists: {
    form: 'checklists add <files>',
    verb: 'add',
    takes: 'files',
    summary: 'Load or update checklists for everyone',
    details: `It reads CSV, XLSX and ODS sheets, and the JSON of pokemon-tcg-data, Scryfall and MTGJSON. The server
may be running or stopped. docs/checklist-files.md says where to get such files.`,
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
