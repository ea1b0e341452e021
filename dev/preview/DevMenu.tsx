import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { queryClient } from "@/api/queryClient";
import { loadDeviceKind } from "@/help/deviceKind";
import { boat } from "@/position/boat";
import { askForLocation } from "@/position/gpsWatch";
import { useServices } from "@/services";
import { usePalette } from "@/theme/PaletteProvider";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { cannedWarning } from "../backend/fixedAlerts";
import type { Phone } from "../phone/phone";
import { SWITCHES } from "./switches";

interface Props {
  phone: Phone;
  isOpen: boolean;
}

export function DevMenu({ phone, isOpen }: Props): ReactNode {
  const services = useServices();
  const [switchedOn, setSwitchedOn] = useState<Record<string, boolean>>({});
  if (!isOpen) return null;

  function flip(name: string, isOn: boolean): void {
    setSwitchedOn({ ...switchedOn, [name]: isOn });
    Object.assign(phone, SWITCHES[name]?.[isOn ? "on" : "off"]);
    // On a phone the app would notice these on its next start or return to the foreground.
    void askForLocation(services.gps);
    void loadDeviceKind(services.handset);
    void queryClient.invalidateQueries();
  }

  function loseFix(): void {
    flip("GPS silent", true);
    Object.assign(boat, { fix: null, area: null });
  }

  return (
    <Inline wrap gap={4} style={styles.menu}>
      {Object.keys(SWITCHES).map((name) => (
        <Key
          key={name}
          label={name}
          isOn={switchedOn[name]}
          onPress={() => flip(name, !switchedOn[name])}
        />
      ))}
      <Key label="No fix" onPress={loseFix} />
      <Key
        label="Push an alert"
        onPress={() => Object.assign(phone, { pushedAlert: cannedWarning(Date.now()) })}
      />
    </Inline>
  );
}

interface KeyProps {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

export function Key({ label, isOn, onPress }: KeyProps): ReactNode {
  const { grounds } = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[isOn ? grounds.selected : grounds.surface, styles.key]}
    >
      <Text variant="axis" weight={600} color={isOn ? "heroInk" : "ink"}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  menu: { rowGap: 4, paddingBottom: 6 },
  key: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 12 },
});
