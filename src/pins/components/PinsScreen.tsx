import { positionText } from "@fairlead/core/coordinates/format";
import { useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { showFailure } from "@/notice";
import { deletePin, pins, savePinNote, type Pin } from "@/pins/pins";
import { useServices } from "@/services";
import { useSettings } from "@/storage/settings";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { useTimeFormat } from "@/time/timeFormat";
import { Deletable } from "@/ui/Deletable";
import { Field } from "@/ui/Field";
import { Page } from "@/ui/Page";
import { unbroken } from "@/ui/phrases";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { StoredRows } from "@/ui/StoredRows";
import { Caption } from "@/ui/Text";

export function PinsScreen(): ReactNode {
  return (
    <Page title="Saved pins" hasBack hasSettings={false}>
      <Scroll>
        <StoredRows
          list={useSnapshot(pins.state)}
          whenEmpty={{
            icon: "pin",
            title: "No pins yet",
            message: "Drop a pin or take a photo on the Map tab to keep a position.",
          }}
          renderRow={(pin) => <PinRow key={pin.id} pin={pin} />}
        />
      </Scroll>
    </Page>
  );
}

function PinRow({ pin }: { pin: Pin }): ReactNode {
  const { photos } = useServices();
  const { coordFormat } = useSettings();
  const when = useTimeFormat().dateAndTime(Date.parse(pin.createdAt));
  return (
    <View style={styles.pin}>
      <Deletable verb="Delete" name={`the pin of ${when}`} onDelete={() => deletePin(pin, photos)}>
        <Row title={when} detail={unbroken(positionText(pin, coordFormat))} />
      </Deletable>
      {pin.photoUri !== null && <PinPhoto uri={photos.uriOf(pin.photoUri)} />}
      <NoteField pin={pin} label={`Note for the pin of ${when}`} />
    </View>
  );
}

/** The typed text is held here, because the stored note lags a keystroke behind it. */
function NoteField({ pin, label }: { pin: Pin; label: string }): ReactNode {
  const [note, setNote] = useState(pin.note);

  function change(typed: string): void {
    setNote(typed);
    savePinNote(pin.id, typed).catch(showFailure("save the note"));
  }

  return (
    <Field
      label={label}
      placeholder="Add a note"
      maxLength={200}
      value={note}
      onChangeText={change}
    />
  );
}

function PinPhoto({ uri }: { uri: string }): ReactNode {
  const isNight = usePalette().name === "night";
  if (isNight) return <Caption>Its photo shows in the day display.</Caption>;
  return (
    <Image
      accessible
      role="img"
      aria-label="Photo taken at this pin"
      source={{ uri }}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  pin: { gap: 8, paddingTop: 4, paddingBottom: MARGIN },
  photo: { width: "100%", height: 200, borderRadius: RADIUS.control },
});
