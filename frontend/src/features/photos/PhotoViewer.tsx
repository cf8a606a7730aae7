import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";
import { Text } from "react-native-paper";
import type { GalleryRefType } from "react-native-zoom-toolkit";
import { IconButton } from "../../shared/ui/IconButton";
import { lazyPart } from "../../shared/ui/lazyPart";
import { Darkroom } from "./Darkroom";
import { Magnifier } from "./Magnifier";

const Swiper = lazyPart(() => import("./Swiper"));

interface Props {
  title: string;
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Fingers swipe, pinch and double-tap. The buttons do the same for a mouse or a keyboard. */
export function PhotoViewer({ title, urls, initialIndex, onClose }: Props) {
  const { t } = useTranslation("photos");
  const gallery = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [index, setIndex] = useState(initialIndex);
  const [magnifiedUrl, setMagnifiedUrl] = useState<string>();
  const zoom = magnifiedUrl ? "zoomOut" : "zoomIn";

  function turnTo(next: number) {
    setMagnifiedUrl(undefined);
    setIndex(next);
    gallery.current?.setIndex(next);
  }

  const pager = (
    <>
      <IconButton
        icon="previous"
        label={t("previous")}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <Text variant="bodyMedium" aria-live="polite">
        {t("position", { number: index + 1, total: urls.length })}
      </Text>
      <IconButton
        icon="forward"
        label={t("next")}
        disabled={index === urls.length - 1}
        onPress={() => turnTo(index + 1)}
      />
    </>
  );
  const controls = (
    <>
      {urls.length > 1 && pager}
      <IconButton
        icon={zoom}
        label={t(zoom)}
        onPress={() => setMagnifiedUrl(magnifiedUrl ? undefined : urls[index])}
      />
    </>
  );

  return (
    <Darkroom title={title} controls={controls} onClose={onClose}>
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && magnifiedUrl && <Magnifier url={magnifiedUrl} label={title} frame={frame} />}
        {frame && !magnifiedUrl && (
          <Swiper
            ref={gallery}
            urls={urls}
            index={index}
            label={title}
            frame={frame}
            onIndexChange={setIndex}
          />
        )}
      </View>
    </Darkroom>
  );
}
