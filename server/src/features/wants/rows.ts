import { hash } from 'node:crypto';
import {
  factsOfEntry,
  soughtSet,
  type EntryFacts,
  type SoughtPiece,
  type SoughtSet,
} from '@vitrine/domain/checklists/sought';
import { mergeFacts } from '@vitrine/domain/collections/fact_merging';
import { identityOf, mayBeTranslated, namesAgree, type Identity } from '@vitrine/domain/collections/identity';
import { groupOf, type Details } from '@vitrine/domain/collections/item_fields';
import { pick } from '@vitrine/domain/core/records';
import type { NewWant, WantTerms } from '@vitrine/domain/market/wants';
import {
  entriesOf,
  listTrustedChecklists,
  type ChecklistRow,
  type StoredEntry,
} from '#features/checklists/public.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import type { NewWantRow } from './tables.ts';

function wantRow(facts: EntryFacts, set: SoughtSet, piece: SoughtPiece, terms: WantTerms): NewWantRow {
  const { pieceNumber, pieceName, pieceVariant, pieceLanguage } = piece;
  const keys = [
    facts.category,
    set.setKeys[0],
    set.pieceYear,
    pieceNumber,
    pieceName,
    pieceVariant,
    pieceLanguage,
  ];
  return {
    id: newId(),
    ...facts,
    ...pick(set, ['setKeys', 'bareKey', 'pieceGame', 'pieceYear']),
    ...pick(piece, ['pieceNumber', 'pieceName', 'pieceVariant', 'otherVariants', 'pieceLanguage', 'byName']),
    maxCents: terms.maxCents ?? null,
    leastCondition: terms.leastCondition ?? null,
    note: terms.note ?? '',
    identity: hash('sha1', keys.join('\n'), 'base64url'),
  };
}

const ANY_PRINTING = { variant: '', language: '', pieceVariant: '', otherVariants: [], pieceLanguage: '' };

/** Without `variants`, the want is for the entry's number in any printing. */
export function rowOfEntry(
  list: ChecklistRow,
  entry: StoredEntry,
  variants = true,
  terms: WantTerms = {},
): NewWantRow {
  const line = variants ? entry : { ...entry, ...ANY_PRINTING };
  const pieceYear = list.pieceYear && (entry.year ?? list.pieceYear);
  return wantRow(factsOfEntry(list, line), { ...list, pieceYear }, line, terms);
}

const slotOf = (checklistId: string, number: string, name: string): string =>
  `${checklistId} ${number || `=${name}`}`;

/** Returns a function that finds the one set, among the checklists that a user trusts, which has a piece. */
async function setFinder(
  ctx: Context,
  userId: string,
  identities: Identity[],
): Promise<(identity: Identity) => ChecklistRow | undefined> {
  const keys = [...new Set(identities.map(({ set }) => set))].filter(Boolean);
  const lists = keys.length > 0 ? await listTrustedChecklists(ctx.db, userId, keys) : [];
  const entries =
    lists.length > 0
      ? await entriesOf(
          ctx.db,
          userId,
          lists.map(({ id }) => id),
        )
      : [];
  const byNumber = Map.groupBy(entries, (entry) => slotOf(entry.checklistId, entry.pieceNumber, ''));
  const names = new Set(entries.map((entry) => slotOf(entry.checklistId, '', entry.pieceName)));
  const listsOf = new Map(
    keys.map((key) => [key, lists.filter((list) => list.setKeys.includes(key) && list.bareKey !== key)]),
  );
  return (identity) => {
    const { category, game, set, number, name } = identity;
    const having = (listsOf.get(set) ?? []).filter((list) => {
      const slot = slotOf(list.id, number, name);
      const has = number
        ? byNumber
            .get(slot)
            ?.some(({ pieceName }) => namesAgree(pieceName, name) || mayBeTranslated(identity))
        : names.has(slot);
      return has && list.category === category && (!game || [game, ''].includes(list.pieceGame));
    });
    return new Set(having.map(({ setKeys, pieceYear }) => `${setKeys[0]} ${pieceYear}`)).size === 1
      ? having[0]
      : undefined;
  };
}

/** A typed set takes on its checklist's code and aliases, so that sellers who spell it otherwise are found. */
export async function rowsOfTyped(
  ctx: Context,
  userId: string,
  wants: readonly NewWant[],
): Promise<NewWantRow[]> {
  const typed = wants.map(({ title, category, year = null, details, ...terms }) => {
    const facts = { title, category, year, details: mergeFacts<Details>({}, details) };
    return { facts, terms, identity: identityOf(facts) };
  });
  const findSet = await setFinder(
    ctx,
    userId,
    typed.map(({ identity }) => identity),
  );
  return typed.map(({ facts, terms, identity }) => {
    const own = soughtSet({ ...facts, name: groupOf(facts.details) ?? '', game: facts.details.game });
    const list = findSet(identity);
    const set = list ? { ...list, pieceYear: list.code ? null : (own.pieceYear ?? list.pieceYear) } : own;
    const piece = {
      pieceNumber: identity.number,
      pieceName: identity.name,
      pieceVariant: identity.variant,
      otherVariants: [],
      pieceLanguage: identity.language,
      byName: Boolean(identity.set && identity.name),
    };
    return wantRow(facts, set, piece, terms);
  });
}
