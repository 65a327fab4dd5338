import path from 'node:path';

/** Files that ship beside the code. */
const root = path.resolve(import.meta.dirname, '../../..');

export const MIGRATIONS_DIR = path.join(root, 'server/migrations');
export const WEB_APP_DIR = path.join(root, 'app/dist/web');
