import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from "react";
import { Image } from "react-native";
import type { Camera, Photos, ViewfinderProps } from "@/services";
import type { Phone } from "./phone";

/** A camera that always sees the same picture. */
export function simulatedCamera(phone: Phone, pictureUri: string): Camera {
  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: pictureUri, width: 600, height: 800 }),
    }));
    const beReady = useEffectEvent(onReady);
    useEffect(() => beReady(), []);
    return <Image source={{ uri: pictureUri }} style={{ flex: 1 }} />;
  }

  const permission = async (): Promise<{ granted: boolean }> => ({ granted: phone.allowsCamera });
  return { readPermission: permission, requestPermission: permission, Viewfinder };
}

export function simulatedPhotoFolder(phone: Phone, pictureUri: string): Omit<Photos, "snapshot"> {
  return {
    keep: async () => {
      const name = `photo-${Date.now()}.jpg`;
      phone.keptPhotos.push(name);
      return name;
    },
    uriOf: () => pictureUri,
    remove: (name) => {
      phone.keptPhotos = phone.keptPhotos.filter((kept) => kept !== name);
    },
  };
}
