export const MAX_AMOUNT_YEN = 10_000_000;

export const MAX_FILE_BYTES = 30 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MAX_PDF_PAGES = 20;

/** A4 at 200 dpi, which the Electronic Bookkeeping Act asks of a scan. */
export const MIN_UPLOAD_PIXELS = 3_870_000;

/** An 80 mm till receipt at the same 200 dpi, in pixels. */
export const MIN_RECEIPT_WIDTH = 630;

export const MAX_QUEUED_CAPTURES = 100;
export const MAX_CLAIM_ITEMS = 500;
export const MAX_CLAIMS_A_PAYMENT = 5000;
export const MAX_DOWNLOAD_RECEIPTS = 5000;
export const MAX_LABELS = 100;
export const MAX_CATEGORIES = 1000;
export const MAX_PASSKEYS = 20;

export const MIN_RETENTION_YEARS = 10;
export const MAX_RETENTION_YEARS = 30;

export const MIN_PURPOSE_WITHOUT_RECEIPT = 10;
export const MIN_REASON_LENGTH = 5;
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

export const PAGE_SIZE = 40;
export const MAX_PAGE_SIZE = 200;
