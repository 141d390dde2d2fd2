import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS, MAX_PDF_PAGES, MAX_QUEUED_CAPTURES } from "../limits";
import type { ErrorCodes } from "./error-code";

const MEGABYTES = MAX_FILE_BYTES / 1024 / 1024;

export const RECEIPT_ERRORS = {
  file_missing: { status: 400, ja: "ファイルが添付されていません。", en: "No file was attached." },
  file_empty: { status: 400, ja: "ファイルが空です。", en: "The file is empty." },
  file_damaged: {
    status: 400,
    ja: "ファイルが壊れているため開けません。",
    en: "The file is damaged and cannot be opened.",
  },
  file_unsupported: {
    status: 415,
    ja: "JPEG・PNG・WebP・HEIC・PDFのいずれかを選んでください。",
    en: "This is not a JPEG, PNG, WebP, HEIC or PDF file.",
  },
  file_too_large: {
    status: 413,
    ja: `ファイルが${MEGABYTES}MBを超えています。`,
    en: `The file is larger than ${MEGABYTES} MB.`,
  },
  image_too_large: {
    status: 413,
    ja: `画像が${MAX_IMAGE_PIXELS / 1e8}億画素を超えています。`,
    en: `The image is larger than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
  },
  pdf_too_many_pages: {
    status: 413,
    ja: `PDFが${MAX_PDF_PAGES}ページを超えています。`,
    en: `The PDF has more than ${MAX_PDF_PAGES} pages.`,
  },
  pdf_locked: {
    status: 400,
    ja: "PDFにパスワードがかかっています。解除したものを選んでください。",
    en: "The PDF is locked with a password. Save an unlocked copy and try again.",
  },
  queue_full: {
    status: 409,
    ja: `アップロード待ちが${MAX_QUEUED_CAPTURES}枚に達しました。通信できる場所で送信してから撮影してください。`,
    en: `${MAX_QUEUED_CAPTURES} photos are waiting to upload. Connect to send them before you take more.`,
  },
  queue_too_new: {
    status: 409,
    ja: "この端末の写真は新しいバージョンのアプリで保存されています。アプリを更新すると送信されます。",
    en: "The photos on this phone were saved by a newer version of the app. Update the app to send them.",
  },
  photo_lost: {
    status: 400,
    ja: "端末から写真が見つかりません。もう一度撮影してください。",
    en: "The photo is no longer on this phone. Please take it again.",
  },
  image_already_stored: {
    status: 409,
    ja: "この領収書には別の画像が保存済みです。画像は上書きできません。",
    en: "This receipt already has another image, and images are never overwritten.",
  },
  receipt_id_taken: { status: 409, ja: "この領収書IDは使えません。", en: "This receipt id cannot be used." },
  receipt_not_uploaded: {
    status: 409,
    ja: "画像のアップロードが完了していません。",
    en: "The image has not finished uploading.",
  },
  receipt_locked: {
    status: 409,
    ja: "金額・日付・支払先は変更できません。確定後に修正を依頼してください。",
    en: "Amount, date and payee are the operator's to enter. Request a correction to change confirmed values.",
  },
  receipt_not_digitized: {
    status: 409,
    ja: "修正を依頼できるのは確定済みの領収書だけです。",
    en: "A correction can be requested only for a confirmed receipt.",
  },
  receipt_not_waiting: {
    status: 409,
    ja: "この領収書は入力待ちではありません。",
    en: "This receipt is not waiting for entry.",
  },
  receipt_leased: {
    status: 409,
    ja: "この領収書は別のオペレーターが入力中です。",
    en: "Another operator is working on this receipt.",
  },
  receipt_is_evidence: {
    status: 409,
    ja: "申請済み、原本を送付済み、または保全中の領収書は破棄できません。",
    en: "A receipt cannot be discarded once it was submitted or its paper was sent, or while it is on hold.",
  },
  too_many_retakes: {
    status: 409,
    ja: "この領収書はこれ以上撮り直せません。",
    en: "This receipt has been retaken too many times.",
  },
  retake_not_allowed: {
    status: 409,
    ja: "確定済みの領収書は撮り直せません。",
    en: "A confirmed receipt cannot be retaken.",
  },
  retake_not_new: {
    status: 409,
    ja: "この画像は登録済みです。新しく撮影してください。",
    en: "This receipt already has that image. Take a new photo.",
  },
  submitted_as_paper: {
    status: 409,
    ja: "紙の領収書として申請済みのため、電子領収書には変更できません。原本を送付してください。",
    en: "This was submitted as a paper receipt, so it cannot become an electronic one. Please post the paper.",
  },
  original_not_expected: {
    status: 409,
    ja: "電子領収書には送付する原本がありません。",
    en: "An electronic receipt has no paper original.",
  },
  original_move_invalid: {
    status: 409,
    ja: "原本の現在の状態では、この操作はできません。",
    en: "The original's present status does not allow this.",
  },
} as const satisfies ErrorCodes;
