import { isPrivateColumn } from '@vitrine/domain/collections/table/columns';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import type { Header } from '@/hooks/collections/desk/use_columns';

const ORDERS = {
  asc: { aria: 'ascending', icon: 'arrow-up' },
  desc: { aria: 'descending', icon: 'arrow-down' },
} as const;

export function GridHead({ headers }: { headers: readonly Header[] }): ReactNode {
  return (
    <div role="rowgroup" className="head">
      <div role="row" aria-rowindex={1}>
        <div role="columnheader" aria-label="Photo" />
        {headers.map(({ column, order: sorted, toggleSort }) => {
          const { id, numeric } = column;
          const order = sorted ? ORDERS[sorted] : undefined;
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
              {toggleSort ? (
                <button aria-label={`Sort by ${column.label}`} onClick={toggleSort}>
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
