import { sql, type RawBuilder } from 'kysely';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';

export interface UserSummaryRow {
  id: string;
  handle: string;
  displayName: string;
  avatar: MediaLink | null;
}

/** The person whom `userColumn` names, such as `posts.authorId`, for `userSummaryView`. */
export function userSummary(userColumn: string): RawBuilder<UserSummaryRow> {
  return sql`(
    select json_build_object('id', person.id, 'handle', person.handle, 'displayName', person.display_name, 'avatar', ${mediaLink('person.avatarId')})
    from users person where person.id = ${sql.ref(userColumn)}
  )`;
}
