import type { Item } from '@vitrine/domain/collections/items';
import { isPrivateColumn, type Column } from '@vitrine/domain/collections/table/columns';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { KIND_ICONS } from '@/const/kind_icons';
import { useUnsavedCells } from '@/hooks/collections/desk/unsaved_cells';
import { pictureSource } from '@/hooks/media/picture_source';
import { itemNote } from '../browsing/item_note';
import { ROW_HEIGHT } from './grid_styles';

interface Props {
  row: number;
  id: string;
  /** Undefined while it is being read. */
  item: Item | undefined;
  columns: readonly Column[];
  search: string | undefined;
  /** The first and last of its selected columns. */
  from: number | undefined;
  to: number | undefined;
  /** The column of the cursor, the id that its cell has, and the editor in it. */
  cursor: number | undefined;
  cursorId: string;
  editor: ReactNode;
  /** Undefined unless items are being selected. */
  picked: boolean | undefined;
}

function Picture({ item, picked }: { item: Item; picked: Props['picked'] }): ReactNode {
  if (picked !== undefined) return <Icon name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'} />;
  const [url] = item.photoUrls;
  return url ? (
    <img src={pictureSource(url, 'thumb').uri} alt="" decoding="async" />
  ) : (
    <Icon name={KIND_ICONS[item.category]} color="muted" />
  );
}

export const GridRow = memo(function GridRow({
  row,
  id,
  item: read,
  columns,
  search,
  from = -1,
  to = -1,
  cursor,
  cursorId,
  editor,
  picked,
}: Props): ReactNode {
  // A screenful arrives at once, and is drawn in slices.
  const item = useDeferredValue(read !== undefined) ? read : undefined;
  const unsaved = useUnsavedCells(({ rows }) => rows.get(id));
  return (
    <div role="row" aria-rowindex={row + 2} aria-busy={!item} style={{ top: row * ROW_HEIGHT }}>
      <div role="rowheader" className="picture">
        {item && (
          <button
            tabIndex={-1}
            aria-label={`${picked === undefined ? 'Open' : 'Select'} ${item.title}`}
            aria-pressed={picked}
            value={row}
          >
            <Picture item={item} picked={picked} />
          </button>
        )}
      </div>
      {columns.map((column, at) => {
        const { typed, problem } = unsaved?.[column.id] ?? {};
        const text = typed?.text ?? (item && column.text(item));
        const editing = at === cursor && editor;
        const note =
          at === 0 && item && !editing && itemNote(item, { filters: { q: search }, sort: 'title' });
        const listed =
          column.id === 'askingPriceCents' &&
          item?.listing &&
          column.text({ ...item, askingPriceCents: item.listing.priceCents });
        const looks = {
          numeric: column.numeric,
          private: isPrivateColumn(column),
          unsaved: typed,
          cursor: at === cursor,
          editing,
          noted: note,
        };
        return (
          <div
            key={column.id}
            id={at === cursor ? cursorId : undefined}
            role="gridcell"
            aria-colindex={at + 2}
            aria-selected={at >= from && at <= to}
            aria-invalid={problem && !editing ? true : undefined}
            title={problem ?? (listed ? `Listed at ${listed}` : undefined)}
            className={Object.entries(looks)
              .flatMap(([name, applies]) => (applies ? name : []))
              .join(' ')}
          >
            {listed && !editing && (
              <span className="listed">
                <Icon name="gavel" size={14} color="accent" label={`Listed at ${listed}`} />
              </span>
            )}
            {editing || text || (listed && <span className="unsaved">{listed}</span>)}
            {note && <div>{note}</div>}
          </div>
        );
      })}
    </div>
  );
});
