import { ApiError, failureMessage } from "@expense/common/api/errors";
import { counted, defineStrings } from "@expense/common/i18n/strings";
import type { ErrorReply } from "@expense/domain/errors";

export const refusalMessage = (refusal: ErrorReply) => failureMessage(new ApiError(400, refusal));

export const useQueueStrings = defineStrings({
  en: {
    onPhone: (count: number) => `${counted(count, "photo")} on this phone`,
    showAll: (count: number) => `Show all ${count}`,
    receipt: "Receipt",
    retake: "New photo of a receipt",
    waiting: "Waiting to upload",
    failed: "Upload failed",
    uploadNow: "Upload now",
    discard: "Discard",
    discardTitle: "Discard this photo?",
    discardMessage: "It has not been uploaded, and cannot be brought back.",
  },
  ja: {
    onPhone: (count) => `この端末にある写真 ${count}枚`,
    showAll: (count) => `${count}枚すべて表示`,
    receipt: "領収書",
    retake: "領収書の撮り直し",
    waiting: "アップロード待ち",
    failed: "アップロード失敗",
    uploadNow: "今すぐ送信",
    discard: "破棄",
    discardTitle: "この写真を破棄しますか？",
    discardMessage: "まだアップロードされていません。破棄すると元に戻せません。",
  },
});
