import type { Area } from '#platform/area.ts';
import { startDueFingerprints } from './fingerprint_service.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const scansArea: Area = { policies, routes, sweeps: [startDueFingerprints] };
