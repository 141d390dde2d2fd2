import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { Platform } from "react-native";

import { confirm } from "@expense/common/components/confirm";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { currentUser } from "@expense/common/session/store";

let unsavedForms = 0;

function askToLeave() {
  const t = useCommonStrings.now();
  return confirm({
    title: t.leaveTitle,
    message: t.leaveMessage,
    confirmLabel: t.leave,
    cancelLabel: t.keepEditing,
    destructive: true,
  });
}

/** For a way out that removes no screen from the stack, such as the side navigation. */
export const mayLeave = async () => unsavedForms === 0 || askToLeave();

/** Asks before typed text is lost. Leaving while the form is being submitted is the save's own doing, and passes. */
export function useLeaveGuard({ formState }: { formState: { isDirty: boolean; isSubmitting: boolean } }) {
  const navigation = useNavigation();
  const unsaved = formState.isDirty && !formState.isSubmitting;

  usePreventRemove(unsaved, async ({ data }) => {
    if (!currentUser() || (await askToLeave())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== "web") return;
    const warn = (event: Event) => event.preventDefault();
    unsavedForms += 1;
    window.addEventListener("beforeunload", warn);
    return () => {
      unsavedForms -= 1;
      window.removeEventListener("beforeunload", warn);
    };
  }, [unsaved]);
}
