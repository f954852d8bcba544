import { readFileSync } from 'node:fs';
import { openBakery } from '@homebaker/sandbox/testing';
import { expect, test } from 'vitest';

test('both association files name the app, and iOS gets the paths that Android claims', async () => {
  const { http } = await openBakery({ env: { ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD' } });
  const android = (await http.inject('/.well-known/assetlinks.json')).json();
  expect(android.map(({ target }) => [target.package_name, ...target.sha256_cert_fingerprints])).toEqual([
    ['com.homebaker.app', 'AA:BB'],
    ['com.homebaker.app', 'CC:DD'],
  ]);

  const apple = await openBakery({ env: { APPLE_TEAM_ID: 'ABCDE12345' } });
  const [details] = (await apple.http.inject('/.well-known/apple-app-site-association')).json().applinks
    .details;
  const claimed = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8').matchAll(
    /pathPrefix="([^"]+)"/g,
  );
  expect(details).toEqual({
    appIDs: ['ABCDE12345.com.homebaker.app'],
    components: [...claimed].map(([, path]) => ({ '/': `${path}*` })),
  });
});
