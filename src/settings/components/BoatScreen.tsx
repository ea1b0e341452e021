import type { ComponentProps, ReactNode } from "react";
import { changeSettings, useSettings } from "@/storage/settings";
import { ActionButton } from "@/ui/buttons";
import { Field } from "@/ui/Field";
import { goBack } from "@/ui/Header";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { Footnotes, GroupTitle } from "@/ui/sections";

/** Each field is saved as it is typed, so that leaving for Help loses nothing. */
export function BoatScreen(): ReactNode {
  const settings = useSettings();
  return (
    <Page title="Membership and boat" hasBack hasSettings={false}>
      <Scroll>
        <TitledField
          label="Membership number"
          placeholder="Optional"
          autoCapitalize="characters"
          maxLength={32}
          value={settings.memberNumber}
          onChangeText={(memberNumber) => changeSettings({ memberNumber })}
        />
        <TitledField
          label="Boat name"
          autoCapitalize="words"
          maxLength={48}
          value={settings.boatName}
          onChangeText={(boatName) => changeSettings({ boatName })}
        />
        <TitledField
          label="Boat description"
          placeholder="Length, type and colors"
          maxLength={120}
          value={settings.boatDescription}
          onChangeText={(boatDescription) => changeSettings({ boatDescription })}
        />
        <Footnotes lines={["Saved as you type. You don't need to be a member to call dispatch."]} />
        <ActionButton label="Done" onPress={goBack} />
      </Scroll>
    </Page>
  );
}

function TitledField(props: ComponentProps<typeof Field>): ReactNode {
  return (
    <>
      <GroupTitle>{props.label}</GroupTitle>
      <Field {...props} />
    </>
  );
}
