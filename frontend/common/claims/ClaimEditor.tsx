import type { Claim } from "@expense/domain/api/claims";
import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button, ButtonRow, IconButton } from "@expense/common/components/Button";
import { Ranges } from "@expense/common/components/lists/Ranges";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useLanguage } from "@expense/common/i18n/language";
import { useIsWide } from "@expense/common/theme/theme";

import { EditableItem } from "./EditableItem";
import { HeadFields } from "./HeadFields";
import { decisionLabel } from "./moments";
import { ClaimColumns, ClaimStatusPill, ClaimTotal } from "./parts";
import { PickerDialog } from "./Picker";
import { useClaimStrings } from "./strings";
import { Timeline } from "./Timeline";
import { useClaimEditor } from "./use-claim-editor";

/** Each time Submit is blocked, brings the first blocked item into view. */
function useScrollToBlocked(timesBlocked: number) {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const firstBlocked = useRef<View>(null);
  useEffect(() => {
    if (content.current)
      firstBlocked.current?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y }));
  }, [timesBlocked]);
  return { scroll, content, firstBlocked };
}

export function ClaimEditor({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const grow = useIsWide() ? "min-w-40" : "grow";
  const editor = useClaimEditor(claim);
  const { blockedIds } = editor;
  const { scroll, content, firstBlocked } = useScrollToBlocked(editor.timesBlocked);
  const rejection = claim.status === "rejected" ? claim.decisions.at(-1) : undefined;
  return (
    <Screen
      title={t.oneTitle}
      width="wide"
      scrollRef={scroll}
      actions={
        <>
          <View>
            <ClaimStatusPill claim={claim} />
          </View>
          <IconButton icon={Trash} label={common.delete} onPress={editor.remove} />
        </>
      }
      footer={
        <>
          {blockedIds.length > 0 && (
            <Text variant="label" role="alert" className="text-right text-error">
              {t.blocked(blockedIds.length)}
            </Text>
          )}
          <ButtonRow>
            {editor.isDirty && <Button variant="tonal" label={common.save} className={grow} {...editor.save} />}
            <Button label={rejection ? t.resubmit : t.submit} className={grow} {...editor.submit} />
          </ButtonRow>
        </>
      }
    >
      <View ref={content} collapsable={false} className="gap-4">
        {rejection && (
          <Notice
            tone="error"
            title={decisionLabel(rejection, { t, language })}
            message={claim.rejectionReason ?? ""}
          />
        )}
        <ClaimColumns
          summary={
            <>
              <ClaimTotal claim={claim} />
              <HeadFields form={editor.form} />
            </>
          }
          closing={claim.decisions.length > 0 && <Timeline claim={claim} />}
        >
          <Text variant="strong" role="heading" aria-level={2}>
            {t.items}
          </Text>
          {editor.items.length === 0 && <Text variant="caption">{t.noItems}</Text>}
          <Ranges
            key={editor.timesBlocked}
            rows={editor.items}
            startAt={editor.items.findIndex(({ id }) => id === blockedIds[0])}
          >
            {(items) => (
              <View role="list" className="gap-2">
                {items.map((item) => (
                  <EditableItem
                    key={item.id}
                    ref={item.id === blockedIds[0] ? firstBlocked : undefined}
                    item={item}
                    editor={editor}
                  />
                ))}
              </View>
            )}
          </Ranges>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button
              variant="outlined"
              icon={Plus}
              label={t.addItems}
              className="grow"
              onPress={() => editor.setPicking(true)}
            />
            <Button
              variant="outlined"
              icon={PenLine}
              label={t.withoutReceipt}
              className="grow"
              onPress={() => router.push(`/items/create?claimId=${claim.id}`)}
            />
          </View>
        </ClaimColumns>
      </View>
      {editor.picking && <PickerDialog onAdd={editor.add} onClose={() => editor.setPicking(false)} />}
    </Screen>
  );
}
