import pg from 'pg';

export async function sql(server, statement, values) {
  const database = new pg.Client(server.databaseUrl);
  await database.connect();
  await database.query(statement, values).finally(() => database.end());
}

export async function newModerator(server) {
  const moderator = await server.signUp('keeper');
  await sql(server, "update users set role = 'moderator' where id = $1", [moderator.id]);
  return moderator;
}
