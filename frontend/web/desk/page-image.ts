import { imageQuery } from "@expense/common/api/files";
import type { DeskReceipt } from "@expense/domain/api/operator";
import { receiptsApi } from "@expense/domain/api/receipts";
import { skipToken, useQuery } from "@tanstack/react-query";

import type { Size } from "./viewpoint";

export type PageImage = Size & { src: string };

async function decode(src: string): Promise<PageImage> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  return { src, width: image.naturalWidth, height: image.naturalHeight };
}

/** One page, fetched and decoded. Asked for ahead of time, it shows in the same frame as its fields. */
export function usePageImage(receipt: DeskReceipt | undefined, page: number) {
  const request = { params: { id: receipt?.id ?? "" }, query: { version: receipt?.image?.version, page } };
  const file = useQuery({ ...imageQuery(receiptsApi.preview, request), enabled: receipt !== undefined });
  const src = file.data;
  const decoded = useQuery({
    queryKey: ["decoded", src],
    queryFn: src ? () => decode(src) : skipToken,
    staleTime: Infinity,
    gcTime: 60_000,
  });
  const failed = file.error ? file : decoded;
  return { data: decoded.data, error: failed.error, refetch: failed.refetch };
}
