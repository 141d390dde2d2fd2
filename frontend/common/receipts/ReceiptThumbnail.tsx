import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import { useQuery } from "@tanstack/react-query";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { Image, View } from "react-native";

import { imageQuery } from "@expense/common/api/files";
import { Icon } from "@expense/common/components/Icon";

export function ReceiptThumbnail({ receipt: { id, image } }: { receipt: Pick<Receipt, "id" | "image"> }) {
  const { data: uri } = useQuery({
    ...imageQuery(receiptsApi.thumbnail, { params: { id }, query: { version: image?.version } }),
    enabled: image !== null,
  });
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center overflow-hidden rounded-xl bg-secondary-container"
    >
      {uri ? (
        <Image source={{ uri }} style={{ width: "100%", height: "100%" }} />
      ) : (
        <Icon icon={ReceiptText} color="onSecondaryContainer" />
      )}
    </View>
  );
}
