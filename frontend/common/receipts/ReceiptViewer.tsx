import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import { useQuery } from "@tanstack/react-query";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { imageQuery } from "@expense/common/api/files";
import { IconButton } from "@expense/common/components/Button";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { defineStrings } from "@expense/common/i18n/strings";
import { classes } from "@expense/common/theme/theme";

import { useZoom, type Frame } from "./use-zoom";

const ZOOM_STEP = 2;

const useStrings = defineStrings({
  en: {
    image: "Receipt image",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    rotate: "Rotate",
    previous: "Previous page",
    next: "Next page",
  },
  ja: {
    image: "領収書の画像",
    zoomIn: "拡大",
    zoomOut: "縮小",
    rotate: "回転",
    previous: "前のページ",
    next: "次のページ",
  },
});

type Props = {
  receipt: Pick<Receipt, "id" | "image"> & Partial<Pick<Receipt, "proposal">>;
  /** Gives it its height. */
  className?: string;
};

/** A receipt's pages, upright as the reader found them, to zoom into. */
export function ReceiptViewer({ receipt: { id, image, proposal }, className }: Props) {
  const t = useStrings();
  const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 });
  const [chosenPage, setPage] = useState(1);
  const [turns, setTurns] = useState(0);
  const pageCount = image?.pageCount ?? 1;
  const page = Math.min(chosenPage, pageCount);
  const rotation = (proposal?.rotation ?? 0) + turns * 90;
  const size = rotation % 180 === 0 ? frame : { width: frame.height, height: frame.width };
  const { gesture, style, zoomed, zoomBy, keys } = useZoom(frame);
  const preview = useQuery({
    ...imageQuery(receiptsApi.preview, { params: { id }, query: { version: image?.version, page } }),
    enabled: image !== null,
  });
  return (
    <View
      {...keys}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      className={classes("h-80 justify-center overflow-hidden rounded-card bg-surface-variant", className)}
    >
      <Loaded query={preview}>
        {(uri) => (
          <GestureDetector gesture={gesture} touchAction={zoomed ? "none" : "pan-y"}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View style={[{ flex: 1, alignItems: "center", justifyContent: "center" }, style]}>
                <Image
                  accessible
                  aria-label={t.image}
                  source={{ uri }}
                  resizeMode="contain"
                  resizeMethod="none"
                  style={{ ...size, flexShrink: 0, transform: [{ rotate: `${rotation}deg` }] }}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        )}
      </Loaded>
      <View className="absolute bottom-2 right-2 rounded-full bg-surface">
        <IconButton icon={ZoomIn} label={t.zoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon={ZoomOut} label={t.zoomOut} disabled={!zoomed} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon={RotateCw} label={t.rotate} onPress={() => setTurns(turns + 1)} />
      </View>
      {pageCount > 1 && (
        <View className="absolute bottom-2 left-2 flex-row items-center rounded-full bg-surface">
          <IconButton icon={ChevronLeft} label={t.previous} disabled={page === 1} onPress={() => setPage(page - 1)} />
          <Text variant="label">{`${page} / ${pageCount}`}</Text>
          <IconButton
            icon={ChevronRight}
            label={t.next}
            disabled={page === pageCount}
            onPress={() => setPage(page + 1)}
          />
        </View>
      )}
    </View>
  );
}
