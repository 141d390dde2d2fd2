import { failureMessage } from "@expense/common/api/errors";
import { Button } from "@expense/common/components/Button";
import { IconDisc } from "@expense/common/components/Icon";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { classes } from "@expense/common/theme/theme";
import { useIsFocused } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import { useEffect, useRef, useState } from "react";

import { useDropInStrings } from "./strings";
import { addFiles, dismiss, isUnderWay, retry, useUploads } from "./uploads";

/** Takes files dropped anywhere in the window, where a near miss would otherwise leave the app. True while some hover. */
function useWindowDrop() {
  const [hovering, setHovering] = useState(false);
  const showing = useIsFocused();
  useEffect(() => {
    if (!showing) return;
    const listening = new AbortController();
    const on = (name: "dragover" | "dragleave" | "drop", handle: (event: DragEvent, data: DataTransfer) => void) =>
      window.addEventListener(
        name,
        (event) => {
          if (!event.dataTransfer?.types.includes("Files")) return;
          event.preventDefault();
          handle(event, event.dataTransfer);
        },
        { signal: listening.signal },
      );
    on("dragover", () => setHovering(true));
    on("dragleave", ({ relatedTarget }) => setHovering(relatedTarget !== null));
    on("drop", (_event, { files }) => {
      setHovering(false);
      addFiles(files);
    });
    // A thumbnail dragged out of the list would come back as a new file.
    window.addEventListener("dragstart", (event) => event.target instanceof Image && event.preventDefault(), {
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [showing]);
  return hovering;
}

function Progress() {
  const t = useDropInStrings();
  const common = useCommonStrings();
  const uploads = useUploads();
  if (uploads.length === 0) return null;
  const underWay = uploads.filter(isUnderWay).length;
  const uploaded = uploads.filter(({ state }) => state === "uploaded").length;
  // An uploaded file shows in the list below, and a waiting one only in the count.
  const listed = uploads.filter(({ state }) => state !== "uploaded" && state !== "waiting");
  return (
    <section aria-label={t.uploads} className="flex flex-col gap-1 rounded-card bg-surface-container px-4 py-2">
      <div className="flex min-h-12 items-center gap-4">
        <p role="status" className="grow text-sm font-medium">
          {t.progress(uploaded, uploads.length)}
        </p>
        {underWay > 0 ? (
          <progress
            aria-label={t.uploads}
            value={uploads.length - underWay}
            max={uploads.length}
            className="h-2 w-1/2 overflow-hidden rounded-full [&::-moz-progress-bar]:bg-primary [&::-webkit-progress-bar]:bg-outline-variant [&::-webkit-progress-value]:bg-primary"
          />
        ) : (
          <Button variant="text" label={t.dismiss} onPress={dismiss} />
        )}
      </div>
      <ul className="max-h-60 overflow-y-auto text-sm">
        {listed.map(({ id, file, state, error }) => (
          <li key={id} className="flex min-h-11 items-center gap-4 border-t border-outline-variant">
            <span className="min-w-24 flex-1 truncate">{file.name}</span>
            <span className={state === "sending" ? "text-on-surface-variant" : "text-right text-error"}>
              {state === "sending" ? t.sending : failureMessage(error)}
            </span>
            {state === "failed" && <Button variant="text" label={common.retry} onPress={() => retry(id)} />}
          </li>
        ))}
      </ul>
    </section>
  );
}

export function DropZone() {
  const t = useDropInStrings();
  const hovering = useWindowDrop();
  const input = useRef<HTMLInputElement>(null);
  return (
    <div className="flex flex-col gap-2 px-4 pb-3">
      <div
        className={classes(
          "flex flex-wrap items-center gap-4 rounded-card border-2 border-dashed p-4",
          hovering ? "border-primary bg-primary-container" : "border-outline-variant",
        )}
      >
        <IconDisc icon={FileUp} />
        <div className="min-w-48 flex-1">
          <p className="font-medium">{hovering ? t.release : t.prompt}</p>
          <p className="text-sm text-on-surface-variant">{t.kinds}</p>
        </div>
        <Button variant="tonal" label={t.choose} onPress={() => input.current?.click()} />
        <input
          ref={input}
          type="file"
          hidden
          multiple
          accept="image/jpeg,image/png,image/webp,image/heic,.heic,.heif,application/pdf"
          onChange={({ target }) => {
            addFiles(target.files ?? []);
            target.value = "";
          }}
        />
      </div>
      <Progress />
    </div>
  );
}
