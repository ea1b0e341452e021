import { useState } from "react";
import { useServices } from "@/services";

export interface PhoneLink {
  open: (url: string) => void;
  /** On iOS this may only mean that the boater pressed Cancel. */
  didNotOpen: boolean;
}

/** Opens the dialer or the composer. It never asks first whether it can: a working phone may say no. */
export function usePhoneLink(): PhoneLink {
  const { links } = useServices();
  const [didNotOpen, setDidNotOpen] = useState(false);
  return {
    open: (url) => void links.openURL(url).catch(() => setDidNotOpen(true)),
    didNotOpen,
  };
}
