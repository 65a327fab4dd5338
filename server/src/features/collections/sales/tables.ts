import type { SaleFacts } from '@vitrine/domain/collections/sales';

declare module '#platform/database/tables.ts' {
  interface Tables {
    itemSales: SaleFacts & { id: string; itemId: string; createdAt: Date };
  }
}
