import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showFailure } from "@/notice";
import { GAP } from "@/theme/metrics";
import { ActionButton, IconButton } from "@/ui/buttons";
import { Fill, Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

interface Props {
  verb: "Delete" | "Remove";
  name: string;
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** A row with a bin, which asks in place. A system alert would cover Help and cannot be red. */
export function Deletable({ verb, name, onDelete, children }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  if (!isAsking) {
    return (
      <Inline gap={0}>
        <Fill>{children}</Fill>
        <IconButton
          icon="delete"
          color="icon"
          label={`${verb} ${name}`}
          onPress={() => setIsAsking(true)}
          style={styles.bin}
        />
      </Inline>
    );
  }
  return (
    <View style={styles.question}>
      <Text role="alert" weight={600}>{`${verb} ${name}?`}</Text>
      <Inline gap={GAP}>
        <ActionButton
          label={verb}
          onPress={() => void onDelete().catch(showFailure(`${verb.toLowerCase()} it`))}
          style={styles.answer}
        />
        <ActionButton
          kind="outlined"
          label="Keep"
          onPress={() => setIsAsking(false)}
          style={styles.answer}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bin: { marginRight: -GAP },
  question: { gap: 8, paddingVertical: GAP },
  answer: { flex: 1 },
});
