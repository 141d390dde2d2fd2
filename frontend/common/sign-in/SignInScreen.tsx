import { errorMessage } from "@expense/domain/errors";
import { Redirect, useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import ReceiptJapaneseYen from "lucide-react-native/icons/receipt-japanese-yen";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { failureMessage, NetworkError } from "@expense/common/api/errors";
import { Button } from "@expense/common/components/Button";
import { TextField } from "@expense/common/components/fields/TextField";
import { Icon } from "@expense/common/components/Icon";
import { Notice } from "@expense/common/components/Notice";
import { Text } from "@expense/common/components/Text";
import { usePage } from "@expense/common/components/use-page";
import { KeyboardAwareScrollView } from "@expense/common/device/input";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useLanguage } from "@expense/common/i18n/language";
import { useSession } from "@expense/common/session/store";
import { useIsTrial } from "@expense/common/session/use-is-trial";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { useSignInStrings } from "./strings";
import { useCodeStep, useEmailStep, type SentCode } from "./use-sign-in";

type Step = { failure: unknown; busy: boolean; submit: () => void };

function StepButton({ label, step: { failure, busy, submit } }: { label: string; step: Step }) {
  const t = useCommonStrings();
  return (
    <>
      {failure !== null && <Notice tone="error" message={failureMessage(failure)} />}
      <Button label={failure instanceof NetworkError ? t.retry : label} busy={busy} onPress={submit} />
    </>
  );
}

function EmailStep({ step }: { step: ReturnType<typeof useEmailStep> }) {
  const t = useSignInStrings();
  return (
    <>
      <Text variant="caption">{t.emailIntro}</Text>
      <TextField
        control={step.form.control}
        name="email"
        label={t.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={step.submit}
      />
      <StepButton label={t.sendCode} step={step} />
      {step.passkey && (
        <Button
          variant="outlined"
          icon={KeyRound}
          label={t.usePasskey}
          busy={step.passkey.busy}
          onPress={step.passkey.submit}
        />
      )}
    </>
  );
}

function CodeStep({ sent, onBack }: { sent: SentCode; onBack: () => void }) {
  const t = useSignInStrings();
  const step = useCodeStep(sent.email);
  return (
    <>
      <Text variant="caption">{t.codeIntro(sent.email, sent.minutes)}</Text>
      <TextField
        control={step.form.control}
        name="code"
        label={t.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmit={step.submit}
      />
      <StepButton label={t.signIn} step={step} />
      <View className="flex-row flex-wrap justify-between">
        <Button variant="text" label={t.otherAddress} onPress={onBack} />
        <Button variant="text" label={t.resend} busy={step.resend.isPending} onPress={step.resend.mutate} />
      </View>
    </>
  );
}

/** Only a path inside the app, so that a link cannot send someone elsewhere after signing in. */
const insideApp = (path: unknown) => (typeof path === "string" && /^\/(?!sign-in)\w/.test(path) ? path : "/");

export function SignInScreen() {
  const t = useSignInStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTrial = useIsTrial();
  const { user, ended } = useSession();
  const { next } = useLocalSearchParams();
  const [sent, setSent] = useState<SentCode | null>(null);
  const emailStep = useEmailStep(setSent);
  const page = usePage(t.title);
  if (user) return <Redirect href={insideApp(next)} />;

  return (
    <View ref={page} role="main" className="flex-1 bg-primary-container">
      <KeyboardAwareScrollView
        bottomOffset={110}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={classes("grow", isWide && "flex-row items-center justify-center gap-20 p-8")}>
          <View className="items-center gap-2 px-6 pb-10" style={{ paddingTop: top + 56 }}>
            <View className="mb-2 h-20 w-20 items-center justify-center rounded-3xl bg-primary">
              <Icon icon={ReceiptJapaneseYen} color="onPrimary" size={44} />
            </View>
            <Text variant="figure" className="text-center text-[32px] leading-10 text-on-primary-container">
              {common.product}
            </Text>
            <Text className="text-center text-on-primary-container">{t.tagline}</Text>
          </View>
          <View
            className={classes(
              "gap-4 bg-surface px-6 pt-8",
              isWide ? "w-[440px] rounded-[36px] px-8" : "grow rounded-t-[36px]",
            )}
            style={{ paddingBottom: bottom + 32 }}
          >
            <Text variant="title" role="heading">
              {t.title}
            </Text>
            {ended && ended !== "signed_out" && <Notice message={errorMessage(ended, language)} />}
            {sent ? <CodeStep sent={sent} onBack={() => setSent(null)} /> : <EmailStep step={emailStep} />}
            {isTrial && <Notice tone="warning" title={common.trial} message={t.trial} />}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
