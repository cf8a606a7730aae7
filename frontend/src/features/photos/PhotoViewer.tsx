import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { IconButton } from "../../shared/ui/IconButton";
import { Darkroom } from "./Darkroom";
import { Photo } from "./Photo";

const MAGNIFICATION = 2.5;

interface Props {
  title: string;
  urls: readonly string[];
  index: number;
  onTurn: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ title, urls, index, onTurn, onClose }: Props) {
  const { t } = useTranslation("photos");
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const url = urls[index];
  const scale = zoomed ? MAGNIFICATION : 1;
  const zoom = zoomed ? "zoomOut" : "zoomIn";

  const controls = (
    <>
      <IconButton
        icon="previous"
        label={t("previous")}
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <Text aria-live="polite">{t("position", { number: index + 1, total: urls.length })}</Text>
      <IconButton
        icon="forward"
        label={t("next")}
        disabled={index === urls.length - 1}
        onPress={() => onTurn(index + 1)}
      />
      <IconButton icon={zoom} label={t(zoom)} onPress={() => setZoomed(!zoomed)} />
    </>
  );

  // A zoomed photo gets a square, so that scrolling starts on the picture and not on its margin.
  const side = Math.min(frame.width, frame.height) * scale;
  const size = { width: Math.max(frame.width, side), height: Math.max(frame.height, side) };
  return (
    <Darkroom title={title} controls={controls} onClose={onClose}>
      <ScrollView onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView horizontal tabIndex={0}>
          {url ? <Photo url={url} size="full" label={title} style={size} /> : null}
        </ScrollView>
      </ScrollView>
    </Darkroom>
  );
}
