import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { currentUser } from "@expense/common/session/store";

import { askToLeave, useBrowserGuard } from "./unsaved";

/** Asks before typed text is lost. Leaving while the form is being submitted is the save's own doing, and passes. */
export function useLeaveGuard({ formState }: { formState: { isDirty: boolean; isSubmitting: boolean } }) {
  const navigation = useNavigation();
  const unsaved = formState.isDirty && !formState.isSubmitting;
  useBrowserGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!currentUser() || (await askToLeave())) navigation.dispatch(data.action);
  });
}
