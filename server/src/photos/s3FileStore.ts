import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { Settings } from '../settings';
import type { FileStore } from './fileStore';

export function s3ClientFor(settings: Settings): S3Client {
  const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY } = settings;
  return new S3Client({
    region: S3_REGION,
    endpoint: S3_ENDPOINT,
    forcePathStyle: S3_ENDPOINT !== undefined,
    credentials: { accessKeyId: S3_ACCESS_KEY ?? '', secretAccessKey: S3_SECRET_KEY ?? '' },
    // Several S3-compatible stores reject the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
}

export function s3FileStore(client: S3Client, Bucket: string): FileStore {
  async function remove(Key: string | undefined) {
    await client.send(new DeleteObjectCommand({ Bucket, Key }));
  }
  const pagesOf = (folder: string, pageSize?: number) =>
    paginateListObjectsV2({ client, pageSize }, { Bucket, Prefix: `${folder}/` });

  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' }));
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async sizeOf(Key) {
      try {
        return (await client.send(new HeadObjectCommand({ Bucket, Key }))).ContentLength;
      } catch (error) {
        if (error instanceof NotFound) return undefined;
        throw error;
      }
    },
    async list(folder) {
      const sizes = new Map<string, number>();
      for await (const { Contents = [] } of pagesOf(folder)) {
        for (const { Key = '', Size = 0 } of Contents) sizes.set(Key, Size);
      }
      return sizes;
    },
    remove,
    async removeFolder(folder) {
      for await (const { Contents = [] } of pagesOf(folder, 100)) {
        await Promise.all(Contents.map(({ Key }) => remove(Key)));
      }
    },
  };
}
