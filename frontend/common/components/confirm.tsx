import { usePathname } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; destructive?: boolean };

const useQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({ open: null }));

/** Asks, and resolves to the answer. Not from inside a `Dialog`: iOS shows one at a time. */
export function confirm(question: Question) {
  useQuestion.getState().open?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const t = useCommonStrings();
  const { open } = useQuestion();
  // A question is about the screen that asked it, and must not outlast it or the session.
  const pathname = usePathname();
  useEffect(() => () => useQuestion.getState().open?.answer(false), [pathname]);
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = t.cancel, destructive, answer } = open;
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={() => answer(false)} />
          <Button label={confirmLabel} destructive={destructive} onPress={() => answer(true)} />
        </>
      }
    >
      {!!message && <Text className="text-on-surface-variant">{message}</Text>}
    </Dialog>
  );
}
