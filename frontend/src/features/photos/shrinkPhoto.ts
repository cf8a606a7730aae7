import { MAX_PHOTO_EDGE } from "@rainpot/contract/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

const JPEG_QUALITY = 0.8;

/** Gives an upright JPEG without location data, small enough to upload, whatever the camera made. */
export async function shrinkPhoto({ uri, width, height }: LocalPhoto) {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    edit.resize(width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const picture = await edit.renderAsync();
  const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return saved.uri;
}
