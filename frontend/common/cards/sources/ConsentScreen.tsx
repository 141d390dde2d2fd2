import Unlink from "lucide-react-native/icons/unlink";

import { failureMessage } from "@expense/common/api/errors";
import { Button } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState, LoadingState } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";

import { useSourceStrings } from "./strings";
import { backToSources, useConsentAnswer } from "./use-consent-answer";

/** Where the browser comes back to from the provider. */
export function ConsentScreen() {
  const t = useSourceStrings();
  const { failure } = useConsentAnswer();
  return (
    <Screen title={t.linking}>
      {failure ? (
        <EmptyState icon={Unlink} title={t.notLinked} message={failureMessage(failure)}>
          <Button variant="tonal" label={t.backToSources} onPress={backToSources} />
        </EmptyState>
      ) : (
        <>
          <LoadingState />
          <Text className="text-center">{t.fetchingLines}</Text>
        </>
      )}
    </Screen>
  );
}
