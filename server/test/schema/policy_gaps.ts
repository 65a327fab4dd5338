import { localAreas } from '#local/areas.ts';
import { productAreas } from '../../src/areas.ts';

/** Made and emptied by libraries. */
const NOT_OURS = /^(kysely|socketIo)/;

const camel = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

export const declaredPolicies = Object.assign(
  {},
  ...[...productAreas, ...localAreas(() => undefined)].map((area) => area.policies),
);

async function liveSchema(query) {
  const columns = await query(`
    select relname as holder, attname as name, atttypid in ('uuid'::regtype, 'uuid[]'::regtype) as "isId",
      confrelid::regclass::text as target, confdeltype as "onDelete",
      exists (select from pg_trigger where tgrelid = attrelid and tgname = attname || '_dropped') as counted
    from pg_attribute
    join pg_class on pg_class.oid = attrelid and relkind in ('r', 'p') and relnamespace = 'public'::regnamespace
    left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
    where attnum > 0 and not attisdropped order by 1, 2`);
  const named = columns.map((column) => ({
    ...column,
    name: camel(column.name),
    target: camel(column.target ?? ''),
  }));
  return Map.groupBy(named, ({ holder }) => camel(holder));
}

function* deletionGaps(schema, table, policy, event, root) {
  const goesWithRoot = (holder, rules, seen = []) =>
    holder === root ||
    (!seen.includes(holder) &&
      schema
        .get(holder)
        .some(
          ({ target, onDelete }) =>
            rules.includes(onDelete) && goesWithRoot(target, ['c'], [...seen, holder]),
        ));
  const keys = schema.get(table).filter(({ target }) => target === root);
  const namesLoosely =
    table !== root &&
    Object.values(policy.looseIds ?? {})
      .flat()
      .includes(root);
  const said = policy[event];
  if (said === 'unrelated' && (keys.length > 0 || namesLoosely || goesWithRoot(table, ['c'])))
    yield `${table}: ${event} is "unrelated", but it refers to ${root}`;
  if (said === 'cascade' && (namesLoosely || !goesWithRoot(table, ['c', 'n'])))
    yield `${table}: ${event} is "cascade", but foreign keys do not cover it`;
  if (!said.removedBy && keys.some(({ onDelete }) => !['c', 'n'].includes(onDelete)))
    yield `${table}: a foreign key would stop ${root} from being deleted`;
}

/** What the live schema has that the policies do not say, or say wrongly. */
export async function policyGaps(query, policies = declaredPolicies) {
  const schema = await liveSchema(query);
  const gaps = Object.keys(policies).flatMap((table) => (schema.has(table) ? [] : `${table}: no such table`));
  for (const [table, columns] of schema) {
    const policy = policies[table];
    if (!policy) {
      if (!NOT_OURS.test(table)) gaps.push(`${table}: no policy`);
      continue;
    }
    gaps.push(
      ...deletionGaps(schema, table, policy, 'onItemDeletion', 'items'),
      ...deletionGaps(schema, table, policy, 'onAccountDeletion', 'users'),
    );
    for (const { name, isId, target, counted } of columns) {
      if (!isId || counted || name === 'id') continue;
      if (target === 'media' && !policy.describesMedia) gaps.push(`${table}.${name}: needs track_media`);
      if (!target && !policy.looseIds?.[name])
        gaps.push(`${table}.${name}: needs a foreign key, track_media or looseIds`);
    }
  }
  return gaps;
}
