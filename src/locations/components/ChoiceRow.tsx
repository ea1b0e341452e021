import type { ReactNode } from "react";
import { goBack } from "@/ui/Header";
import { Icon, type IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";

interface Props {
  icon: IconName;
  title: string;
  aside?: string | null;
  detail: ReactNode;
  isChosen: boolean;
  onChoose: () => void;
}

/** A location in a picker sheet. Choosing it closes the sheet. */
export function ChoiceRow({ isChosen, onChoose, ...row }: Props): ReactNode {
  function choose(): void {
    onChoose();
    goBack();
  }

  return (
    <Row
      {...row}
      iconColor={isChosen ? "accent" : "icon"}
      isSelected={isChosen}
      trailing={isChosen && <Icon name="check" color="accent" />}
      onPress={choose}
    />
  );
}
