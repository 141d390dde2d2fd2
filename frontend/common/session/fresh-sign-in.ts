import { create } from "zustand";

import { hasCode } from "@expense/common/api/errors";

/** While set, the dialog that asks for a new code is open. */
export const useSignInPrompt = create<{ answer: ((signedIn: boolean) => void) | null }>(() => ({ answer: null }));

function askToSignIn() {
  useSignInPrompt.getState().answer?.(false);
  return new Promise<boolean>((resolve) =>
    useSignInPrompt.setState({
      answer(signedIn) {
        useSignInPrompt.setState({ answer: null });
        resolve(signedIn);
      },
    }),
  );
}

/** Runs a call that needs a recent sign-in, asking for one if the server does. False when the person backs out. */
export async function withFreshSignIn(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
  } catch (error) {
    if (!hasCode(error, "fresh_sign_in_required")) throw error;
    if (!(await askToSignIn())) return false;
    await action();
  }
  return true;
}
