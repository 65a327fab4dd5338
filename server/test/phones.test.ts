import { describe, expect, test } from 'vitest';
import { readConfig } from '#platform/startup/config.ts';
import { serverForFile } from './support/server.ts';

const FINGERPRINTS = ['AB', '0C'].map((pair) => Array(32).fill(pair).join(':'));
const plain = await serverForFile();
const linked = await serverForFile({
  APP_ID: 'org.example.vitrine',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: ` ${FINGERPRINTS.join(', ').toLowerCase()}`,
});
const wellKnown = (server, name) => fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });

describe('links into the phone app', () => {
  test('iOS is offered the public pages, and not their pictures', async () => {
    const response = await wellKnown(linked, 'apple-app-site-association');
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    const [{ appIDs, components }] = (await response.json()).applinks.details;
    expect(appIDs).toEqual(['ABCDE12345.org.example.vitrine']);

    const opensApp = (path) =>
      components.some((rule) => RegExp(`^${rule['/'].replaceAll('?', '.')}$`).test(path));
    const { id } = await (await linked.signUp()).addCollection();
    expect([`/c/${id}`, `/i/${id}`, `/u/${id}`].every(opensApp)).toBe(true);
    expect([`/c/${id}/share.jpg`, '/app/', '/health'].some(opensApp)).toBe(false);
  });

  test('Android is told the package and every signing key', async () => {
    const [statement] = await (await wellKnown(linked, 'assetlinks.json')).json();
    expect(statement).toEqual({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.vitrine',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    });
  });

  test.each(['apple-app-site-association', 'assetlinks.json'])('%s is absent by default', async (name) => {
    expect((await wellKnown(plain, name)).status).toBe(404);
  });

  test.each(['APPLE_TEAM_ID', 'ANDROID_CERT_SHA256'])('a mistyped %s stops the start', (name) => {
    expect(() => readConfig({ [name]: 'AB:CD' })).toThrow(name);
  });
});

test.each([
  [encodeURIComponent('Pokémon binder (2027).csv'), 'Pokémon binder (2027).csv'],
  ['100% Pokémon.csv', '100% Pokémon.csv'],
  ['100%.csv', '100%.csv'],
])('a file sent as %s is called %s', async (sent, shown) => {
  const { token } = await plain.signUp();
  const body = new FormData();
  body.append('file', new Blob(['Title,Year\nReef King,1999\n']), sent);
  const response = await fetch(`${plain.url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  expect(await response.json()).toMatchObject({ fileName: shown });
});
