import type { Area } from '#platform/area.ts';
import { deleteWhenDue } from '#platform/database/expiry_repository.ts';
import { routes } from './routes.ts';

export const accountsArea: Area = { routes, sweeps: [deleteWhenDue('signInCodes', 'expiresAt')] };
