import { hash } from 'node:crypto';
import { REPLY_VERSION } from '@vitrine/domain/core/reply_version';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { productAreas } from '../../src/areas.ts';

test('the version of saved replies follows their shapes', () => {
  const shapes = productAreas
    .flatMap((area) => area.routes ?? [])
    .filter(({ route }) => route.response)
    .map(({ route }) =>
      JSON.stringify([route.method, route.path, z.toJSONSchema(route.response, { unrepresentable: 'any' })]),
    );
  expect(REPLY_VERSION, 'put the expected value in reply_version.ts').toBe(
    hash('sha256', shapes.sort().join()).slice(0, 12),
  );
});
