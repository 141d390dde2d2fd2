import Download from "lucide-react-native/icons/download";

import { Button } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";

import { ErasedCard, KeptCard } from "./InventoryCards";
import { RequestCard } from "./RequestCard";
import { useDeletionStrings } from "./strings";
import { useOwnDeletion } from "./use-own-deletion";

/** `queuedPhotos` is how many wait on this device. The server cannot know of them. */
export function PrivacyScreen({ queuedPhotos = 0 }: { queuedPhotos?: number }) {
  const t = useDeletionStrings();
  const { query, openLines, ask, cancel, download } = useOwnDeletion();
  const request = query.data?.request;
  const isOpen = request?.state === "open";
  return (
    <Screen title={t.title}>
      <Loaded query={query}>
        {({ preview }) => (
          <>
            {isOpen ? (
              <RequestCard title={t.request} request={request}>
                <Button
                  variant="tonal"
                  label={t.cancel}
                  busy={cancel.isPending}
                  onPress={() => cancel.mutate(request.id)}
                  className="self-end"
                />
              </RequestCard>
            ) : (
              <Text>{t.intro}</Text>
            )}
            {request?.state === "refused" && (
              <Notice title={`${t.refused} (${request.reference})`} message={request.note ?? ""} />
            )}
            {openLines.length > 0 && <Notice tone="warning" title={t.stillOpen} message={openLines.join("\n")} />}
            {queuedPhotos > 0 && <Notice tone="warning" message={t.queued(queuedPhotos)} />}
            <ErasedCard title={t.willErase} inventory={preview} />
            <KeptCard title={t.willKeep} kept={preview.kept} />
            <Card title={t.copyTitle}>
              <Text variant="caption">{t.copyIntro}</Text>
              <Button
                variant="tonal"
                icon={Download}
                label={t.download}
                busy={download.isPending}
                onPress={download.mutate}
                className="self-start"
              />
            </Card>
            {/* At the end, so that nobody asks without having passed what is kept. */}
            {!isOpen && (
              <Button destructive label={t.ask} busy={ask.isPending} onPress={ask.mutate} className="md:self-end" />
            )}
            {isOpen && ask.isSuccess && <Notice tone="success" message={t.asked(request.reference)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
