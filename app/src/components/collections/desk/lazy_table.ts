import type { ComponentType } from 'react';
import type { TableProps } from './item_table';

/** A tablet keeps the list: the table is made for a keyboard and a browser's clipboard. */
export const ItemTable: ComponentType<TableProps> | undefined = undefined;
