import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
  S3ServiceException,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import { Refusal } from "@expense/domain/errors";
import type { FastifyBaseLogger } from "fastify";
import { Readable } from "node:stream";

import type { FileStore } from "./store";

const ALREADY_THERE = 412;
const TIMEOUTS = { connectionTimeout: 5_000, socketTimeout: 20_000 };

/** Credentials come from the SDK's usual places, such as AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY. */
export function createS3Store(
  { bucket: Bucket, region, endpoint }: { bucket: string; region: string; endpoint?: string },
  log: FastifyBaseLogger,
): FileStore {
  const client = new S3Client({ region, endpoint, forcePathStyle: endpoint !== undefined, requestHandler: TIMEOUTS });

  function unavailable(err: unknown): never {
    log.error({ err }, "could not reach the file store");
    throw new Refusal("storage_unavailable");
  }

  return {
    async put(Key, content) {
      const Body = content instanceof Uint8Array ? content : Readable.from(content, { objectMode: false });
      await new Upload({ client, params: { Bucket, Key, Body, IfNoneMatch: "*" } }).done().catch((error: unknown) => {
        if (!(error instanceof S3ServiceException && error.$metadata.httpStatusCode === ALREADY_THERE))
          unavailable(error);
      });
    },
    open: (Key) =>
      client.send(new GetObjectCommand({ Bucket, Key })).then(
        ({ Body }) => Body as Readable,
        (error: unknown) => (error instanceof NoSuchKey ? null : unavailable(error)),
      ),
    async *list(Prefix) {
      try {
        for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
          yield* Contents.flatMap(({ Key }) => Key ?? []);
        }
      } catch (error) {
        unavailable(error);
      }
    },
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(unavailable)),
  };
}
