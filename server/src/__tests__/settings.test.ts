import { expect, test } from 'vitest';
import { readSettings } from '../settings';

test('local mode needs nothing, and stays on loopback', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    mode: 'local',
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test('production names each missing setting on a line of its own', () => {
  const start = () => readSettings({ NODE_ENV: 'production', TOKEN_SECRET: 'too short' });
  expect(start).toThrow(/^Production needs DATABASE_URL: .+\nProduction needs TOKEN_SECRET: .+/);
  expect(start).toThrow(/\nProduction needs SMTP_URL: /);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://db.example' }, 'DATABASE_URL: must be a postgres:// address.'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'SMTP_URL is set, so MAIL_FROM must be too.'],
])('%j is explained', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
});

test('production must be told where photos go', () => {
  const start = (more: object) => () => readSettings({ NODE_ENV: 'production', ...more });
  expect(start({})).toThrow('Production needs S3_BUCKET or DATA_DIR');
  expect(start({ DATA_DIR: '/srv/spotting' })).not.toThrow('Production needs S3_BUCKET');
  expect(start({ S3_BUCKET: 'photos' })).not.toThrow('Production needs S3_BUCKET');
});
