import { Camera as Permissions, CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import type { Camera, ViewfinderProps } from "@/services";

const JPEG_QUALITY = 0.8;

export const camera: Camera = {
  readPermission: Permissions.getCameraPermissionsAsync,
  requestPermission: Permissions.requestCameraPermissionsAsync,
  Viewfinder,
};

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      if (!view.current) throw new Error("The camera has closed.");
      return view.current.takePictureAsync({ quality: JPEG_QUALITY });
    },
  }));

  return (
    <CameraView
      ref={view}
      style={{ flex: 1 }}
      // Android's shutter animation flashes the whole window white.
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  );
}
