import { photoIdOf } from "@rainpot/contract/photos";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Text } from "react-native-paper";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { space } from "../../shared/theme/metrics";
import { IconButton } from "../../shared/ui/IconButton";
import { Darkroom } from "./Darkroom";
import { MAGNIFICATION, Magnifier } from "./Magnifier";
import { Photo } from "./Photo";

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

  const controls = (
    <>
      <IconButton
        icon="previous"
        label={t("previous")}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <Text aria-live="polite">{t("position", { number: index + 1, total: urls.length })}</Text>
      <IconButton
        icon="forward"
        label={t("next")}
        disabled={index === urls.length - 1}
        onPress={() => turnTo(index + 1)}
      />
      <IconButton
        icon={zoom}
        label={t(zoom)}
        onPress={() => setMagnifiedUrl(magnifiedUrl ? undefined : urls[index])}
      />
    </>
  );

  return (
    <Darkroom title={title} controls={controls} onClose={onClose}>
      {/* On Android, gestures inside a modal need a root of their own. */}
      <GestureHandlerRootView onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && magnifiedUrl && <Magnifier url={magnifiedUrl} label={title} frame={frame} />}
        {frame && !magnifiedUrl && (
          <Gallery
            ref={gallery}
            data={urls}
            keyExtractor={(url) => photoIdOf(url) ?? url}
            initialIndex={index}
            onIndexChange={setIndex}
            windowSize={3}
            gap={space.lg}
            maxScale={MAGNIFICATION}
            renderItem={(url, place) => (
              <View aria-hidden={place !== index}>
                <Photo
                  url={url}
                  size="full"
                  label={title}
                  style={{ width: frame.width, height: frame.height }}
                />
              </View>
            )}
          />
        )}
      </GestureHandlerRootView>
    </Darkroom>
  );
}
