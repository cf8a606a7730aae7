import { Camera, CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import type { LocalPhoto } from "./shrinkPhoto";

interface Props {
  onPhoto: (photo: LocalPhoto) => void;
  /** The camera was denied, is missing or does not work. */
  onUnavailable: () => void;
  children: (camera: { preview: ReactNode; ready: boolean; capture: () => unknown }) => ReactNode;
}

/** Loaded on first use. Its frame and buttons are handed in, so that they stay out of its bundle. */
export default function Viewfinder({ onPhoto, onUnavailable, children }: Props) {
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [stage, setStage] = useState<"asking" | "starting" | "ready">("asking");

  const onAnswer = useEffectEvent((granted: boolean) =>
    granted ? setStage("starting") : onUnavailable(),
  );
  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) => onAnswer(granted));
  }, []);

  if (stage === "asking") return null;
  return children({
    preview: (
      <CameraView
        ref={setCamera}
        style={{ flex: 1 }}
        onCameraReady={() => setStage("ready")}
        onMountError={onUnavailable}
      />
    ),
    ready: stage === "ready",
    capture: () => camera?.takePictureAsync().then(onPhoto, onUnavailable),
  });
}
