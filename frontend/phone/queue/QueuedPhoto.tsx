import { Icon } from "@expense/common/components/Icon";
import { useMe } from "@expense/common/session/store";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import FileText from "lucide-react-native/icons/file-text";
import { StyleSheet, View } from "react-native";

import { isPdf, type QueueEntry } from "./entry";
import { photoUri } from "./photo-files";

/** The icon shows through where there is no picture, as for a PDF. */
export function QueuedPhoto({ entry: { fileName } }: { entry: QueueEntry }) {
  const { id } = useMe();
  const { data: uri } = useQuery({
    queryKey: ["queued photo", fileName],
    queryFn: () => photoUri(id, fileName),
    enabled: !isPdf({ fileName }),
  });
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center overflow-hidden rounded-xl bg-secondary-container"
    >
      <Icon icon={FileText} color="onSecondaryContainer" />
      {!!uri && <Image source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
