import { lazy } from 'react';

export const ItemTable = lazy(() => import('./item_table'));
