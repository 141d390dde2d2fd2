import { today } from "@expense/common/i18n/format";
import { cornersOf, extractFields, type TextLine } from "@expense/reader/fields/index";
import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";

import type { QueueEntry } from "./entry";

type RoughReading = Pick<QueueEntry, "provisional" | "warnings">;

const GIVE_UP_MS = 8000;

/** A rough date and total. Null when it fails, as it does in a build without ML Kit: the server reads the photo anyway. */
export async function readOnDevice(uri: string): Promise<RoughReading | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { blocks } = await Promise.race([
      TextRecognition.recognize(uri, TextRecognitionScript.JAPANESE),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, GIVE_UP_MS))),
    ]);
    const lines = blocks
      .flatMap((block) => block.lines)
      .flatMap(({ text, cornerPoints, frame }): TextLine[] => {
        const corners = cornerPoints ?? (frame && cornersOf(frame));
        return corners ? [{ text, corners }] : [];
      });
    const { date, amountYen, warnings } = extractFields(lines, { today: today() });
    return { provisional: { date, amountYen }, warnings };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
