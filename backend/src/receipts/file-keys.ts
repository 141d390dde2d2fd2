export type ReceiptPlace = { ownerId: string; id: string };

/** All of a person's images lie below one folder, so that even a file that no row names can be found and erased. */
export const ownerFolder = (ownerId: string) => `receipts/${ownerId}/`;

export const receiptFolder = ({ ownerId, id }: ReceiptPlace) => `${ownerFolder(ownerId)}${id}/`;

/** Named by content, so a repeated upload writes the same key and other bytes never can. */
export const imageKey = (receipt: ReceiptPlace, sha256: string) => receiptFolder(receipt) + sha256;

export const thumbnailKey = (key: string) => `${key}.thumbnail.jpg`;

export const previewKey = (key: string, page: number) => `${key}.page-${page}.jpg`;

/** What a stored image is called when it is downloaded. */
export const imageFileName = (image: { receiptId: string; version: number; mediaType: string }) =>
  `${image.receiptId}-${image.version}.${image.mediaType.split("/")[1]}`;

export const isPreviewKey = (key: string) => /\.page-\d+\.jpg$/.test(key);
