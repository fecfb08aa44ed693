import {
  CreateBucketCommand,
  HeadBucketCommand,
  S3Client,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import type { S3Settings } from '../../settings';

const SILENCE_MS = 120_000;
const ignore = (): void => {};

export const statusOf = (error: unknown): number | undefined =>
  (error as Partial<S3ServiceException>).$metadata?.httpStatusCode;

function createClient({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  // The client's version is pinned to one that runs on Node 20, and the log must stay JSON.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Its errors are logged where they are caught.
    logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
    // The default framing for checksums is one that many S3-compatible stores refuse.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: SILENCE_MS,
      // A paused player holds its connection, so a cap would let players starve uploads.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

async function ensureBucket(client: S3Client, name: string): Promise<void> {
  const head = (): Promise<unknown> => client.send(new HeadBucketCommand({ Bucket: name }));
  try {
    await head();
  } catch (error) {
    if (statusOf(error) !== 404) throw error;
    await client.send(new CreateBucketCommand({ Bucket: name })).catch((refusal: unknown) => {
      // A server that started at the same moment may have made it.
      if (statusOf(refusal) !== 409) throw refusal;
      return head();
    });
  }
}

/** Makes the bucket if it is missing. Throws an error that names the settings to check. */
export async function connectToBucket(settings: S3Settings): Promise<S3Client> {
  const client = createClient(settings);
  try {
    await ensureBucket(client, settings.bucket);
    return client;
  } catch (cause) {
    client.destroy();
    const { code, message } = cause as NodeJS.ErrnoException;
    const status = statusOf(cause);
    const advice = status
      ? `answered ${status}. Check S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY`
      : `cannot be reached (${code ?? message}). Check S3_ENDPOINT`;
    throw new Error(`The S3 store ${advice}.`, { cause });
  }
}
