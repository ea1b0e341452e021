import { useState, type ReactNode } from "react";
import { logFailure } from "@/log";
import { showFailure } from "@/notice";
import { CameraPane } from "@/photo/components/CameraPane";
import { PhotoPreview } from "@/photo/components/PhotoPreview";
import { stampAt, type Stamp } from "@/photo/stamp";
import { useCameraAccess } from "@/photo/useCameraAccess";
import { addPin, deletePin, type Pin } from "@/pins/pins";
import { boat } from "@/position/boat";
import type { NavFix } from "@/position/fix";
import { fixCaveat } from "@/position/fixWords";
import { useServices, type Picture, type Shutter } from "@/services";
import { useSettings } from "@/storage/settings";
import { useTimeFormat } from "@/time/timeFormat";
import { ActionButton } from "@/ui/buttons";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";

export function PhotoScreen(): ReactNode {
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  function fallBack(reason: string): void {
    logFailure("Opening the camera")(reason);
    setHasFailed(true);
  }

  return (
    <Page title="Photo & share" hasBack>
      {access === "asking" && <Loading label="Opening the camera" />}
      {access === "granted" && !hasFailed && <TakeAndShare onError={fallBack} />}
      {(access === "denied" || hasFailed) && <TextOnly isDenied={access === "denied"} />}
    </Page>
  );
}

function TakeAndShare({ onError }: { onError: (reason: string) => void }): ReactNode {
  const { photos } = useServices();
  const { coordFormat } = useSettings();
  const format = useTimeFormat();
  const [shot, setShot] = useState<{ picture: Picture; stamp: Stamp } | null>(null);
  const [pin, setPin] = useState<Pin | null>(null);

  async function keep(picture: Picture, fix: NavFix, nowMs: number): Promise<void> {
    const photoUri = await photos.keep(picture.uri);
    setPin(await addPin({ ...fix, note: fixCaveat(fix, nowMs, format), photoUri }, nowMs));
  }

  async function take(shutter: Shutter): Promise<void> {
    // Read first: the camera takes a moment, and the boat moves on.
    const { fix } = boat;
    const nowMs = Date.now();
    const picture = await shutter.takePicture();
    setShot({ picture, stamp: stampAt(fix, nowMs, coordFormat, format) });
    if (fix) await keep(picture, fix, nowMs).catch(showFailure("keep the photo"));
  }

  function retake(): void {
    if (pin) deletePin(pin, photos).catch(showFailure("delete the last photo"));
    setPin(null);
    setShot(null);
  }

  if (!shot) return <CameraPane onShutter={take} onError={onError} />;
  return <PhotoPreview {...shot} isKept={pin !== null} onRetake={retake} />;
}

function TextOnly({ isDenied }: { isDenied: boolean }): ReactNode {
  const { share, links } = useServices();
  const { coordFormat } = useSettings();
  const format = useTimeFormat();

  function shareText(): void {
    const { text } = stampAt(boat.fix, Date.now(), coordFormat, format);
    share.text(text).catch(showFailure("open the share sheet"));
  }

  return (
    <Scroll>
      <EmptyState
        icon="cameraOff"
        title={isDenied ? "Camera is off" : "The camera didn't start"}
        message="You can still share your position as text, with a map link."
        action={{ label: "Share position as text", icon: "share", onPress: shareText }}
      />
      {isDenied && (
        <ActionButton
          kind="text"
          label="Open phone settings"
          onPress={() => void links.openSettings().catch(showFailure("open settings"))}
        />
      )}
    </Scroll>
  );
}
