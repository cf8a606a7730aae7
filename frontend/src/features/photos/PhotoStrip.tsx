import { photoIdOf } from "@rainpot/contract/photos";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../shared/theme/metrics";
import { IconButton } from "../../shared/ui/IconButton";
import { Touchable } from "../../shared/ui/Touchable";
import { PhotoViewer } from "./PhotoViewer";
import { Thumbnail } from "./Thumbnail";

interface Props {
  urls: string[];
  label: string;
  size?: number;
  onRemove?: (url: string) => void;
}

export function PhotoStrip({ urls, label, size = 76, onRemove }: Props) {
  const { t } = useTranslation("photos");
  const [viewed, setViewed] = useState<number>();
  if (urls.length === 0) return null;
  return (
    <View style={styles.strip}>
      {urls.map((url, index) => (
        <View key={photoIdOf(url)} style={styles.photo}>
          <Touchable
            aria-label={t("open", { label, number: index + 1 })}
            onPress={() => setViewed(index)}
            style={styles.target}
          >
            <Thumbnail url={url} size={size} />
          </Touchable>
          {onRemove && (
            <IconButton
              icon="delete"
              label={t("remove", { number: index + 1 })}
              onPress={() => onRemove(url)}
            />
          )}
        </View>
      ))}
      {viewed !== undefined && (
        <PhotoViewer
          title={label}
          urls={urls}
          initialIndex={viewed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  photo: { alignItems: "center" },
  target: { borderRadius: radius.control },
});
