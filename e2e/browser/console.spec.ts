import { randomUUID } from 'node:crypto';
import { ADMIN_PASSWORD } from '../../server/src/admin/__tests__/adminClient';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test.use({ serverEnv: { ADMIN_PASSWORD } });

const SECTIONS = {
  '/admin': 'Fleets',
  '/admin/fleets/VIR': 'Fleets',
  '/admin/aircraft/GXLEA': 'Fleets',
  '/admin/aircraft/GXLEA/remove': 'Fleets',
  '/admin/upload': 'Upload a CSV',
  '/admin/register': 'Register',
  '/admin/disagreements': 'Disagreements',
  '/admin/pro': 'Grant Pro',
  '/admin/reports': 'Reports',
};

test("the console's pages mark their section, fit a small phone and pass axe", async ({
  browser,
  server,
}) => {
  const [author, reporter] = [await server.signUpPro(), await server.signUpPro()];
  const place = {
    id: randomUUID(),
    airportIcao: 'EGLL',
    name: 'Rude words',
    lat: 51.47,
    lon: -0.45,
  };
  await author.post('/locations', place);
  expect((await reporter.put(`/locations/${place.id}/report`, {})).status).toBe(200);
  const desk = await browser.newPage({
    httpCredentials: { username: 'operator', password: ADMIN_PASSWORD },
    viewport: { width: 320, height: 568 },
  });

  for (const [path, section] of Object.entries(SECTIONS)) {
    expect((await desk.goto(server.url + path))?.status(), path).toBe(200);
    await expect(desk.locator('nav [aria-current=true]')).toHaveText(section);
    expect(await desk.evaluate('document.documentElement.scrollWidth'), path).toBe(320);
    for (const colorScheme of ['light', 'dark'] as const) {
      await desk.emulateMedia({ colorScheme });
      await expectAccessible(desk, `${path}, ${colorScheme}`);
    }
  }
  await desk.close();
});
