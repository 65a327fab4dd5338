import type { Category } from '@vitrine/domain/core/categories';
import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    logins: { address: string; channel: 'email' | 'phone'; authId: string };
    signInCodes: { addressHash: string; codeHash: string; tries: number; expiresAt: Date };
    sessions: { id: string; tokenHash: string; authId: string; createdAt: Date };
    users: {
      id: string;
      authId: string;
      handle: string;
      displayName: string;
      bio: Generated<string>;
      avatarId: string | null;
      interests: Generated<Category[]>;
      role: Generated<'user' | 'moderator'>;
      payoutAccountId: string | null;
      payoutsEnabled: Generated<boolean>;
      suspended: Generated<boolean>;
      deletionRequested: Generated<boolean>;
      indexable: Generated<boolean>;
      wantsPublic: Generated<boolean>;
      createdAt: Date;
    };
  }
}
