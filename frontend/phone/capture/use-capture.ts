import { failureMessage } from "@expense/common/api/errors";
import { showSuccess } from "@expense/common/components/toast";
import { goBack } from "@expense/common/navigation/go-back";
import { useReceiptStrings } from "@expense/common/receipts/strings";
import { useMe } from "@expense/common/session/store";
import { Refusal } from "@expense/domain/errors";
import type { CameraView } from "expo-camera";
import { impactAsync } from "expo-haptics";
import { useLocalSearchParams } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { enqueue, type Picked } from "../queue/enqueue";
import { JPEG_QUALITY, pick, type PickSource } from "./pickers";
import { useCaptureStrings } from "./strings";
import { useShots } from "./use-shots";

const WARM_UP = { tries: 20, pauseMs: 100 };

/** A browser's camera calls itself ready a moment before its first frame. */
async function takePhoto(camera: CameraView, triesLeft = WARM_UP.tries): Promise<Picked> {
  try {
    return await camera.takePictureAsync({ quality: JPEG_QUALITY, imageType: "jpg" });
  } catch (error) {
    if ((error as { code?: string }).code !== "ERR_CAMERA_NOT_READY" || triesLeft === 0) throw error;
    await new Promise((resume) => setTimeout(resume, WARM_UP.pauseMs));
    return takePhoto(camera, triesLeft - 1);
  }
}

export function useCapture() {
  const t = useCaptureStrings();
  const me = useMe();
  const { retake: openedToRetake } = useLocalSearchParams<{ retake?: string }>();
  const { shots, featured, add, keep } = useShots();
  const camera = useRef<CameraView>(null);
  const working = useRef(false);
  const [retakeOf, setRetakeOf] = useState(openedToRetake);
  const [progress, setProgress] = useState<{ number: number; count: number } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [wantsOut, setWantsOut] = useState(false);

  /** Waits for the disk, and never for the network or the reading. */
  async function save(take: () => Promise<Picked[]>) {
    if (working.current) return;
    working.current = true;
    setProblem(null);
    try {
      const all = await take();
      for (const [index, picked] of all.entries()) {
        setProgress({ number: index + 1, count: all.length });
        await enqueue(me.id, picked, retakeOf).then((entry) => {
          add(entry);
          setRetakeOf(undefined);
          if (openedToRetake) setWantsOut(true);
        }, fail);
      }
    } catch (error) {
      fail(error);
    } finally {
      working.current = false;
      setProgress(null);
    }
  }

  function fail(error: unknown) {
    setProblem(error instanceof Refusal ? failureMessage(error) : t.notSaved);
    setWantsOut(false);
  }

  const reminder = useReceiptStrings().postPaper(me.company?.mailbox ?? "");
  const leave = useEffectEvent(() => {
    const hasNewPaper = !openedToRetake && shots.some(({ isPaper }) => isPaper);
    if (shots.length > 0) showSuccess([t.saved(shots.length), ...(hasNewPaper ? [reminder] : [])].join("\n"));
    goBack();
  });
  // A camera that is closed drops the photo it is still developing, so every way out waits for the save.
  const isSaving = progress !== null;
  const finish = () => setWantsOut(true);
  usePreventRemove(isSaving && !wantsOut, finish);
  useEffect(() => void (wantsOut && !isSaving && leave()), [wantsOut, isSaving]);

  return {
    camera,
    count: shots.length,
    featured,
    reminder,
    progress,
    problem,
    isRetaking: retakeOf !== undefined,
    keep,
    startRetake: setRetakeOf,
    cancelRetake: () => (openedToRetake ? finish() : setRetakeOf(undefined)),
    shoot: () =>
      save(async () => {
        setProgress({ number: 1, count: 1 });
        impactAsync().catch(() => {});
        return camera.current ? [await takePhoto(camera.current)] : [];
      }),
    choose: (source: PickSource) => save(() => pick(me.id, { source, retakeOf })),
    finish,
  };
}
export type CaptureController = ReturnType<typeof useCapture>;
