import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { s3ClientFor } from '../src/photos/s3FileStore';
import { readSettings } from '../src/settings';
import type { Env } from './testData';

/** The settings for a new bucket when TEST_S3_ENDPOINT is set, and otherwise none. */
export async function createTestBucket(): Promise<Env> {
  const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
  if (!TEST_S3_ENDPOINT) return {};
  const env = {
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
    S3_SECRET_KEY: TEST_S3_SECRET_KEY,
    S3_BUCKET: `test-${randomUUID()}`,
  };
  await s3ClientFor(readSettings(env)).send(new CreateBucketCommand({ Bucket: env.S3_BUCKET }));
  return env;
}
