import { isPrivateColumn, type Column } from '@vitrine/domain/collections/table/columns';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import type { Browse } from '@/hooks/collections/browsing/use_browse';

const ORDERS = {
  asc: { aria: 'ascending', icon: 'arrow-up', next: 'desc' },
  desc: { aria: 'descending', icon: 'arrow-down', next: 'asc' },
} as const;

export function GridHead({ columns, browse }: { columns: readonly Column[]; browse: Browse }): ReactNode {
  return (
    <div role="rowgroup" className="head">
      <div role="row" aria-rowindex={1}>
        <div role="columnheader" aria-label="Photo" />
        {columns.map((column) => {
          const { id, sort, numeric } = column;
          const order = sort === browse.sort ? ORDERS[browse.order] : undefined;
          const label = (
            <>
              {isPrivateColumn(column) && <Icon name="lock" size={13} />}
              {column.label}
              {order && <Icon name={order.icon} size={14} />}
            </>
          );
          return (
            <div
              key={id}
              role="columnheader"
              aria-sort={order?.aria}
              className={numeric ? 'numeric' : undefined}
            >
              {sort ? (
                <button
                  aria-label={`Sort by ${column.label}`}
                  onClick={() => browse.setSort(sort, order?.next)}
                >
                  {label}
                </button>
              ) : (
                <span className="label">{label}</span>
              )}
            </div>
          );
        })}
      </div>
    </div>
  );
}
