import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  logins: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: { removedBy: 'forgetSignIn' },
    onBlock: 'unrelated',
    inExport: { by: ['authId'] },
    looseIds: { authId: ['users'] },
  },
  signInCodes: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: { removedBy: 'forgetSignIn' },
    onBlock: 'unrelated',
    inExport: { leftOut: 'Hashes of secrets.' },
  },
  sessions: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: { removedBy: 'forgetSignIn' },
    onBlock: 'unrelated',
    inExport: { leftOut: 'Hashes of secrets.' },
    looseIds: { authId: ['users'] },
  },
  users: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['id'] },
    looseIds: { authId: ['users'] },
  },
};
