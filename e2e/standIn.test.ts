import { expect, test } from 'vitest';
import { createApiClient } from '../app/src/api/client';
import { standInAdapter } from '../app/src/api/standIn/standInAdapter';
import { syncApi } from '../app/src/api/sync';
import { sampleEntry } from '../server/test/sampleEntries';

test('the stand-in takes a push that is compressed, as a browser sends it', async () => {
  const client = createApiClient({
    baseUrl: '',
    adapter: standInAdapter('on'),
    getToken: () => undefined,
    onUnauthorized: () => {},
  });
  const entries = Array.from({ length: 100 }, () => sampleEntry());
  expect((await syncApi(client).packPush(entries)({})).results).toHaveLength(100);
});
