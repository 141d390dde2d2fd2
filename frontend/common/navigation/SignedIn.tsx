import { meApi } from "@expense/domain/api/me";
import { Redirect, useUnstableGlobalHref } from "expo-router";
import { Fragment, useEffect, useState, type ReactNode } from "react";

import { useMailLanguage } from "@expense/common/alerts/use-mail-language";
import { useApiQuery } from "@expense/common/api/hooks";
import { setProfile } from "@expense/common/session/session";
import { useSession } from "@expense/common/session/store";
import { SignInAgain } from "@expense/common/sign-in/SignInAgain";

/** A role or a mailbox that an admin changes shows without signing in again. */
function ProfileRefresh() {
  const { data } = useApiQuery(meApi.get);
  useEffect(() => void (data && setProfile(data)), [data]);
  useMailLanguage();
  return null;
}

function ToSignIn() {
  const [next] = useState(useUnstableGlobalHref());
  const { ended } = useSession();
  const comesBack = next !== "/" && (ended === null || ended === "session_ended");
  return <Redirect href={{ pathname: "/sign-in", params: comesBack ? { next } : {} }} />;
}

/** Guards every screen but sign-in, and brings a link through it. */
export function SignedIn({ children }: { children: ReactNode }) {
  const userId = useSession((state) => state.user?.id);
  if (!userId) return <ToSignIn />;
  return (
    <Fragment key={userId}>
      <ProfileRefresh />
      {children}
      <SignInAgain />
    </Fragment>
  );
}
