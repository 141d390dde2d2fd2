import { defineStrings } from "@expense/common/i18n/strings";
import { MAX_FILE_BYTES } from "@expense/domain/limits";

const MEGABYTES = MAX_FILE_BYTES / 1024 / 1024;

export const useDropInStrings = defineStrings({
  en: {
    prompt: "Drop receipt files anywhere on this page",
    release: "Let go to upload",
    kinds: `JPEG, PNG, WebP, HEIC or PDF, up to ${MEGABYTES} MB each`,
    choose: "Choose files",
    uploads: "Uploads",
    progress: (uploaded: number, all: number) => `${uploaded} of ${all} uploaded`,
    sending: "Uploading",
    dismiss: "Dismiss",
  },
  ja: {
    prompt: "領収書のファイルをこのページにドロップ",
    release: "離すとアップロードします",
    kinds: `JPEG・PNG・WebP・HEIC・PDF、1件${MEGABYTES}MBまで`,
    choose: "ファイルを選択",
    uploads: "アップロード",
    progress: (uploaded, all) => `${all}件中${uploaded}件をアップロードしました`,
    sending: "送信中",
    dismiss: "閉じる",
  },
});
