import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../shared/ui/ActionButton";
import { ButtonRow } from "../../shared/ui/ButtonRow";
import { lazyPart } from "../../shared/ui/lazyPart";
import { Notice } from "../../shared/ui/Notice";
import { Darkroom } from "./Darkroom";
import type { LocalPhoto } from "./shrinkPhoto";

const Viewfinder = lazyPart(() => import("./Viewfinder"));

interface Props {
  room: number;
  onPhotos: (photos: LocalPhoto[]) => void;
}

export function PhotoSources({ room, onPhotos }: Props) {
  const { t } = useTranslation("photos");
  const [remark, setRemark] = useState<string>();
  const [camera, setCamera] = useState<"closed" | "open" | "unavailable">("closed");

  async function pickFromGallery() {
    try {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
      });
      if (!assets) return;
      // Browsers ignore the limit.
      setRemark(assets.length > room ? t("tooMany", { count: room }) : undefined);
      onPhotos(assets.slice(0, room));
      setCamera("closed");
    } catch {
      setRemark(t("unreadable"));
    }
  }

  function keep(photo: LocalPhoto) {
    setCamera("closed");
    setRemark(undefined);
    onPhotos([photo]);
  }

  const notice = remark !== undefined && <Notice tone="accent" message={remark} />;
  if (room <= 0) return notice;
  return (
    <>
      {notice}
      {camera === "unavailable" && <Notice tone="accent" icon="camera" message={t("noCamera")} />}
      <ButtonRow>
        <ActionButton
          kind="outlined"
          icon="camera"
          label={t("take")}
          onPress={() => setCamera("open")}
        />
        <ActionButton
          kind={camera === "unavailable" ? "primary" : "outlined"}
          icon="gallery"
          label={t("pick")}
          onPress={pickFromGallery}
        />
      </ButtonRow>
      {camera === "open" && (
        <Viewfinder onPhoto={keep} onUnavailable={() => setCamera("unavailable")}>
          {({ preview, ready, capture }) => (
            <Darkroom
              title={t("take")}
              onClose={() => setCamera("closed")}
              controls={
                <ActionButton
                  icon="camera"
                  label={t("capture")}
                  disabled={!ready}
                  onPress={capture}
                />
              }
            >
              {preview}
            </Darkroom>
          )}
        </Viewfinder>
      )}
    </>
  );
}
