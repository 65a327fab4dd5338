import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { optional, readYear, refuse } from '../core/typed_fields.ts';
import { ChecklistFields, type Checklist, type NewChecklist, type NewEntry } from './checklists.ts';
import { entryLine, parseEntryLines } from './entry_lines.ts';
import { parseRange } from './ranges.ts';

const Typed = z.object({
  name: ChecklistFields.shape.name,
  category: Category,
  game: z.string().pipe(ChecklistFields.shape.game.unwrap().unwrap()),
  code: z.string().pipe(ChecklistFields.shape.code.unwrap().unwrap()),
  year: optional(readYear).pipe(ChecklistFields.shape.year.unwrap()),
  aliases: z.string(),
  shared: z.boolean(),
  from: z.enum(['range', 'lines']),
  range: z.string(),
  lines: z.string(),
});
export type TypedChecklist = z.input<typeof Typed>;

/** An entry whose line is left as it was keeps what a line does not show: its language and year. */
export function checklistForm(earlier: readonly NewEntry[] = []): z.ZodType<NewChecklist, TypedChecklist> {
  return Typed.transform(({ from, range, lines, aliases: otherNames, ...heading }, ctx): NewChecklist => {
    const aliases = ChecklistFields.shape.aliases.safeParse(
      otherNames.split('\n').filter((name) => name.trim()),
    );
    if (!aliases.success) return refuse(ctx, aliases.error.issues[0]?.message ?? '', ['aliases']);
    if (from === 'range') {
      const parsed = parseRange(range);
      return 'problem' in parsed
        ? refuse(ctx, parsed.problem, ['range'])
        : { ...heading, aliases: aliases.data, range };
    }
    const unchanged = new Map<string, NewEntry[]>();
    for (const entry of earlier)
      unchanged.set(entryLine(entry), [...(unchanged.get(entryLine(entry)) ?? []), entry]);
    const read = parseEntryLines(lines).map((entry) => unchanged.get(entryLine(entry))?.shift() ?? entry);
    const entries = ChecklistFields.shape.entries.safeParse(read);
    if (entries.success) return { ...heading, aliases: aliases.data, entries: entries.data };
    const { path: [at] = [], message = '' } = entries.error.issues[0] ?? {};
    return refuse(ctx, typeof at === 'number' ? `Entry ${at + 1}: ${message}` : message, ['lines']);
  });
}

export function typedChecklist(
  list: Partial<Checklist>,
  entries: readonly NewEntry[] = [],
  range = '',
): TypedChecklist {
  return {
    name: list.name ?? '',
    category: list.category ?? 'trading_cards',
    game: list.game ?? '',
    code: list.code ?? '',
    year: String(list.year ?? ''),
    aliases: list.aliases?.join('\n') ?? '',
    shared: list.shared ?? false,
    from: entries.length > 0 ? 'lines' : 'range',
    range,
    lines: entries.map(entryLine).join('\n'),
  };
}
