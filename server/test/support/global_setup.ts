import { chmod, mkdtemp, rm } from 'node:fs/promises';
import pg from 'pg';
import { readConfig } from '#platform/startup/config.ts';
import { startOwnPostgres } from '#platform/database/own_postgres.ts';
import { startServer } from '../../src/server.ts';

/** One PostgreSQL for the run, with a migrated template that each test server clones. */
export default async function setup(project) {
  const root = await mkdtemp('/tmp/vitrine-test-');
  await chmod(root, 0o711);
  const postgres = await startOwnPostgres(root, ['fsync=off', 'shared_buffers=128MB', 'max_connections=400']);
  const teardown = async () => {
    await postgres.stop();
    await rm(root, { recursive: true, force: true });
  };
  try {
    const admin = new pg.Client(postgres.url());
    await admin.connect();
    await admin.query('create database template_vitrine');
    await admin.end();
    const server = await startServer(
      readConfig({ PORT: '0', DATA_DIR: `${root}/template`, DATABASE_URL: postgres.url('template_vitrine') }),
    );
    await server.sweeper.stop();
    await server.ctx.db.deleteFrom('installation').execute();
    await server.stop();
  } catch (error) {
    await teardown();
    throw error;
  }
  project.provide('postgres', { url: postgres.url(), root });
  return teardown;
}
