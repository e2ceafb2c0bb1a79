import path from 'node:path';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { OperatorError } from '../errors.js';

const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png', '.pdf': 'application/pdf' };

export async function openS3Store({ bucket: Bucket, endpoint, region, credentials }) {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    // Most S3-compatible servers have no host name per bucket, and many lack the newer checksums.
    forcePathStyle: Boolean(endpoint),
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  try {
    await client.send(new HeadBucketCommand({ Bucket }));
  } catch (cause) {
    const advice = 'The bucket must exist. Check S3_ENDPOINT, AWS_REGION and the access key.';
    throw new OperatorError(`Cannot reach S3_BUCKET ${Bucket}: ${cause.code ?? cause.name}\n${advice}`, { cause });
  }

  return {
    put: (Key, Body) =>
      client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType: CONTENT_TYPES[path.extname(Key)] })),
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error.name === 'NoSuchKey') return null;
        throw error;
      }
    },
    async sizeOf(Key) {
      try {
        return (await client.send(new HeadObjectCommand({ Bucket, Key }))).ContentLength;
      } catch (error) {
        if (error.name === 'NotFound') return null;
        throw error;
      }
    },
    remove: (Key) => client.send(new DeleteObjectCommand({ Bucket, Key })),
  };
}
