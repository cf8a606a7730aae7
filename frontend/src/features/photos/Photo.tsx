import { photoIdOf, thumbnailUrl, type PhotoSize } from "@rainpot/contract/photos";
import { Image, type ImageProps } from "expo-image";

interface Props extends Pick<ImageProps, "style"> {
  url: string;
  size: PhotoSize;
  /** Left out where the words beside the photo say what it shows. */
  label?: string;
}

/** Photos are pool data, so they are cached in memory only and do not outlive the app. */
export function Photo({ url, size, label, style }: Props) {
  // A link's signature changes every few minutes, while the picture behind it never does.
  const key = `${photoIdOf(url)} ${size}`;
  const isThumbnail = size === "thumbnail";
  return (
    <Image
      source={{ uri: isThumbnail ? thumbnailUrl(url) : url, cacheKey: key }}
      recyclingKey={key}
      cachePolicy="memory"
      contentFit={isThumbnail ? "cover" : "contain"}
      accessibilityLabel={label ?? ""}
      style={style}
    />
  );
}
