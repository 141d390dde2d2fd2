import { hasOpenMatters, type DeletionRequest } from "@expense/domain/api/deletion";
import { SUMMARY_WORDS } from "@expense/domain/deletion/wording";
import { personName } from "@expense/domain/people";
import { router, useLocalSearchParams } from "expo-router";
import Printer from "lucide-react-native/icons/printer";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Notice } from "@expense/common/components/Notice";
import { LoadedScreen, Screen } from "@expense/common/components/Screen";
import { Loaded, LoadingState } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useLanguage } from "@expense/common/i18n/language";

import { HoldsCard } from "../holds/HoldsCard";
import { ErasedCard, KeptCard } from "../InventoryCards";
import { ReasonDialog } from "../ReasonDialog";
import { RequestCard } from "../RequestCard";
import { useDeletionStrings } from "../strings";
import { MattersCard } from "./MattersCard";
import { useRequestStrings } from "./strings";
import { useRequest, useRequestQuery } from "./use-requests";

type Parts = { request: DeletionRequest; control: ReturnType<typeof useRequest> };

function Preview({ request, control: { preview, isOwn } }: Parts) {
  const t = useRequestStrings();
  const words = useDeletionStrings();
  return (
    <Loaded query={preview}>
      {({ matters, ...inventory }) => (
        <>
          {isOwn && (
            <Notice message={matters.lastAdmin ? words.lastAdmin : t.own}>
              {matters.lastAdmin && <Button label={t.appoint} onPress={() => router.push("/admin/users")} />}
            </Notice>
          )}
          {!isOwn && hasOpenMatters(matters) && <MattersCard request={request} matters={matters} />}
          <ErasedCard title={words.willErase} inventory={inventory} />
          <KeptCard title={words.willKeep} kept={inventory.kept} />
        </>
      )}
    </Loaded>
  );
}

/** The note as it was sent, and what has changed since, such as an expiry or a new hold. */
function Outcome({ request: { outcome }, control: { preview } }: Parts) {
  const words = useDeletionStrings();
  const language = useLanguage();
  if (!outcome) return null;
  const keptNow = !preview.isFetching && preview.data?.kept;
  return (
    <>
      <ErasedCard title={SUMMARY_WORDS.erased[language]} inventory={outcome} />
      <KeptCard title={SUMMARY_WORDS.kept[language]} kept={outcome.kept} />
      {keptNow && JSON.stringify(keptNow) !== JSON.stringify(outcome.kept) && (
        <KeptCard title={words.keptNow} kept={keptNow} />
      )}
    </>
  );
}

function Answers({ control: { canComplete, complete, setRefusing } }: Pick<Parts, "control">) {
  const t = useRequestStrings();
  return (
    <ButtonRow>
      <Button variant="outlined" label={t.refuse} onPress={() => setRefusing(true)} className="grow md:grow-0" />
      <Button
        destructive
        label={t.complete}
        disabled={!canComplete}
        busy={complete.isPending}
        onPress={complete.mutate}
        className="grow md:grow-0"
      />
    </ButtonRow>
  );
}

function Request({ request }: { request: DeletionRequest }) {
  const t = useRequestStrings();
  const words = useDeletionStrings();
  const language = useLanguage();
  const control = useRequest(request);
  const { undecided, isOwn, record, cancel } = control;
  return (
    <Screen title={words.request} footer={undecided && !isOwn && <Answers control={control} />}>
      <RequestCard title={personName(request.person, language)} request={request}>
        {request.state === "refused" && !!request.note && <Text selectable>{request.note}</Text>}
        {request.state === "done" && (
          <Button
            variant="tonal"
            icon={Printer}
            label={t.record}
            busy={record.isPending}
            onPress={record.mutate}
            className="self-end"
          />
        )}
        {undecided && request.filedByAdmin && (
          <Button variant="text" label={words.cancel} onPress={() => cancel.mutate(request.id)} className="self-end" />
        )}
      </RequestCard>
      {undecided && <Preview request={request} control={control} />}
      {request.erasing && <Notice message={t.erasing} />}
      {request.erasing && <LoadingState />}
      <Outcome request={request} control={control} />
      <HoldsCard userId={request.userId} />
      {control.refusing && (
        <ReasonDialog words={t.refusal} onSubmit={control.refuse} onClose={() => control.setRefusing(false)} />
      )}
    </Screen>
  );
}

export function RequestScreen() {
  const words = useDeletionStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={words.request} query={useRequestQuery(id)}>
      {(request) => <Request request={request} />}
    </LoadedScreen>
  );
}
