import type { ReactNode } from "react";
import { Image } from "react-native";
import { useSnapshot } from "valtio";
import { Fill, Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import type { Opened, Phone } from "../phone/phone";
import { Key } from "./DevMenu";

/** What a phone would have opened: the dialer, the composer, settings or the share sheet. */
export function OpenedPanel({ phone }: { phone: Phone }): ReactNode {
  const last = useSnapshot(phone).opened.at(-1);
  if (!last) return null;
  return (
    <Inline testID="opened" style={{ paddingBottom: 6 }}>
      {last.kind === "share" && last.imageUri !== null && (
        <Image
          source={{ uri: last.imageUri }}
          resizeMode="contain"
          style={{ width: 90, height: 120 }}
        />
      )}
      <Fill>
        <Text variant="axis">{describe(last)}</Text>
      </Fill>
      <Key label="Dismiss" onPress={() => Object.assign(phone, { opened: [] })} />
    </Inline>
  );
}

function describe(opened: Opened): string {
  if (opened.kind === "settings") return "The phone's settings";
  if (opened.kind === "share") return `Share sheet: ${opened.text}`;
  return decodeURIComponent(opened.url)
    .replace(/^tel:/, "Dialer: ")
    .replace(/^sms:(.*?)[?&]body=/, "Message to $1: ");
}
