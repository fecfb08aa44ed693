import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('listens on loopback by default, and takes an empty variable for unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    weatherUrl: undefined,
  });
});

it('names each setting at fault, and repeats no secret', () => {
  const bad = () => readSettings({ PORT: 'eighty', DATABASE_URL: 'mysql://u:hunter2@db/x' });
  expect(bad).toThrow(/PORT: .*\nDATABASE_URL: /);
  expect(bad).not.toThrow(/hunter2/);
  expect(() => readSettings({ S3_BUCKET: 'videos' })).toThrow(/S3_ENDPOINT.*\nS3_ACCESS_KEY_ID/);
});
