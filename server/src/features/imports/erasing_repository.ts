import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { ImportRow } from './repository.ts';

/** Waiting files that may list items which are there already: an export, an update, or a file seen before. */
export async function listWaitingUpdates(db: Db, ownerId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from imports where owner_id = ${ownerId} and status = 'preview' and (
      preview::jsonb @? '$ ? (exists(@."sameNamed"[*]) || exists(@."mostlyIn") || @.destinations[*]."isNew" == false || @.columns[*].target == "id")'
      or choices::jsonb @> '{"valuesOnly": true}'
      or exists (
        select from imports earlier where earlier.owner_id = imports.owner_id and earlier.plan is not null
          and (earlier.file_name = imports.file_name or earlier.file_bytes = imports.file_bytes))
    )`.execute(db);
  return rows.map(({ id }) => id);
}

/** Drops what the previews and choices of started imports quote from their files. Resolves to those that still did. */
export async function dropQuotes(db: Db, ownerId: string): Promise<Pick<ImportRow, 'id' | 'preview'>[]> {
  const { rows } = await sql<Pick<ImportRow, 'id' | 'preview'>>`
    update imports set choices = (choices::jsonb - 'mapping' - 'answers')::json,
      preview = (preview::jsonb - 'mostlyIn' || '{"columns": [], "questions": [], "remarks": [], "recounts": []}')::json
    where owner_id = ${ownerId} and plan is not null and json_array_length(preview -> 'columns') > 0
    returning id, preview`.execute(db);
  return rows;
}
