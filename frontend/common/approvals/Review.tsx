import type { Claim } from "@expense/domain/api/claims";
import { formatYen } from "@expense/domain/money";
import Check from "lucide-react-native/icons/check";
import ImageOff from "lucide-react-native/icons/image-off";
import { FlatList, View } from "react-native";

import { ClaimStatusPill, OperatorWait, StepPill } from "@expense/common/claims/parts";
import { useClaimStrings } from "@expense/common/claims/strings";
import { Timeline } from "@expense/common/claims/Timeline";
import { Button, ButtonRow } from "@expense/common/components/Button";
import { Icon } from "@expense/common/components/Icon";
import { MOUNTED_ROWS } from "@expense/common/components/lists/PagedList";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useItemStrings } from "@expense/common/items/strings";
import { ReceiptViewer } from "@expense/common/receipts/ReceiptViewer";
import { useIsWide } from "@expense/common/theme/theme";

import { RejectDialog } from "./RejectDialog";
import { ReviewedItem } from "./ReviewedItem";
import { useApprovalStrings } from "./strings";
import { useReview } from "./use-review";

function Heading({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const { count } = useItemStrings();
  const format = useFormat();
  return (
    <View className="gap-1 rounded-card bg-primary-container px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="strong" className="shrink grow basis-36 text-on-primary-container">
          {claim.title}
        </Text>
        <Text variant="title" className="text-on-primary-container">
          {formatYen(claim.totalYen)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" className="text-xs text-on-primary-container">
          {format.range(claim.periodFrom, claim.periodTo)} ·{" "}
          {claim.reimburseYen === claim.totalYen ? count(claim.itemCount) : t.reimburse(formatYen(claim.reimburseYen))}
        </Text>
        <StepPill claim={claim} />
      </View>
    </View>
  );
}

/** Someone else's claim. The chosen item's image stays in view beside the list, or above it on a phone. */
export function Review({ claim }: { claim: Claim }) {
  const t = useApprovalStrings();
  const isWide = useIsWide();
  const review = useReview(claim);
  const receipt = review.selected?.receipt;
  const grow = isWide ? "min-w-40" : "grow";
  const hasImages = claim.items.some((item) => item.receipt);
  return (
    <Screen
      title={review.owner}
      width={hasImages ? "wide" : "narrow"}
      scroll={false}
      actions={!claim.canDecide && <ClaimStatusPill claim={claim} />}
      footer={
        claim.canDecide && (
          <ButtonRow>
            <Button
              variant="outlined"
              destructive
              label={t.reject}
              className={grow}
              onPress={() => review.setRejecting(true)}
            />
            <Button icon={Check} label={t.approve} className={grow} {...review.approve} />
          </ButtonRow>
        )
      }
    >
      <View className={isWide ? "flex-1 flex-row-reverse" : "flex-1"}>
        {hasImages && (
          <View className={isWide ? "w-1/2 pb-4 pr-4" : "h-[38%] px-4 pb-2"}>
            {receipt ? (
              <ReceiptViewer key={receipt.id} receipt={receipt} className="h-full" />
            ) : (
              <View className="flex-1 items-center justify-center gap-2 rounded-card bg-surface-container">
                <Icon icon={ImageOff} size={32} />
                <Text variant="caption">{t.noImage}</Text>
              </View>
            )}
          </View>
        )}
        <FlatList
          className="flex-1"
          contentContainerClassName="px-4 pb-6"
          {...MOUNTED_ROWS}
          data={claim.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ReviewedItem item={item} selected={item === review.selected} onSelect={() => review.select(item.id)} />
          )}
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              {review.changed && <Notice tone="warning" message={t.changed} />}
              <Heading claim={claim} />
              <OperatorWait claim={claim} />
            </View>
          }
          ListFooterComponent={<Timeline claim={claim} />}
        />
      </View>
      {review.rejecting && (
        <RejectDialog owner={review.owner} onReject={review.reject} onClose={() => review.setRejecting(false)} />
      )}
    </Screen>
  );
}
