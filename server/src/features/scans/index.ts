import type { Area } from '#platform/area.ts';
import { startDueFingerprints } from './fingerprint_service.ts';
import { routes } from './routes.ts';

export const scansArea: Area = { routes, sweeps: [startDueFingerprints] };
