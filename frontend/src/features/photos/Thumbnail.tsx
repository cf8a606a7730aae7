import { radius } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { IconTile } from "../../shared/ui/IconTile";
import { Photo } from "./Photo";

/** A record has no photo left once its owner has deleted their account. */
export function Thumbnail({ url, size = 48 }: { url: string | undefined; size?: number }) {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  if (!url) return <IconTile icon="gallery" tone="neutral" />;
  return (
    <Photo
      url={url}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: radius.control, backgroundColor }}
    />
  );
}
