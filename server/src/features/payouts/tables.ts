export interface PayoutAccount {
  userId: string;
  accountId: string;
  country: string;
  createdAt: Date;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    payoutAccounts: PayoutAccount & { failedPayoutId: string | null };
  }
}
