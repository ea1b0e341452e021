import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useSnapshot } from "valtio";
import { helpRequests } from "@/help/helpRequests";
import { groupedMemberNumber } from "@/help/memberNumber";
import { pins } from "@/pins/pins";
import { COORDINATE_EXAMPLES } from "@/settings/coordinateExamples";
import { changeSettings, useSettings } from "@/storage/settings";
import { useIsNarrow } from "@/theme/metrics";
import { RowsCard } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { Footnotes, GroupTitle } from "@/ui/sections";
import { Segmented } from "@/ui/Segmented";
import { UNIT_NAMES } from "@/ui/unitNames";

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const pinCount = useSnapshot(pins.state).rows.length;
  const requestCount = useSnapshot(helpRequests.state).rows.length;
  const member = groupedMemberNumber(settings.memberNumber);
  const boat = settings.boatName.trim() || settings.boatDescription.trim();

  return (
    <Page title="Settings" hasBack hasSettings={false}>
      <Scroll>
        <GroupTitle>Shown when you call for help</GroupTitle>
        <RowsCard>
          <Entry
            icon="member"
            title="Membership"
            value={member || "Optional"}
            to="/settings/boat"
          />
          <Entry icon="boat" title="Boat" value={boat || "Add"} to="/settings/boat" />
        </RowsCard>
        <GroupTitle>Display · Auto follows sunset and sunrise</GroupTitle>
        <Segmented
          label="Display"
          options={["auto", "day", "night"]}
          names={{ auto: "Auto", day: "Day", night: "Night" }}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
        <GroupTitle>Units</GroupTitle>
        <RowsCard>
          <UnitEntry icon="speed" title="Speed" value={UNIT_NAMES[settings.speedUnit]} />
          <UnitEntry icon="height" title="Height" value={UNIT_NAMES[settings.heightUnit]} />
          <UnitEntry icon="temperature" title="Temperature" value={UNIT_NAMES[settings.tempUnit]} />
          <UnitEntry
            icon="globe"
            title="Coordinates"
            value={COORDINATE_EXAMPLES[settings.coordFormat]}
          />
        </RowsCard>
        <RowsCard>
          <Entry icon="pin" title="Saved pins" value={String(pinCount)} to="/settings/pins" />
          <Entry
            icon="history"
            title="Help requests"
            value={String(requestCount)}
            to="/settings/help-requests"
          />
          <Entry icon="info" title="Data credits" to="/settings/credits" />
        </RowsCard>
        <Footnotes lines={["No account. Your details are stored only on this phone."]} />
      </Scroll>
    </Page>
  );
}

interface EntryProps {
  icon: IconName;
  title: string;
  value?: string;
}

function Entry({ to, value, ...row }: EntryProps & { to: Href }): ReactNode {
  const shown = useIsNarrow() ? { detail: value } : { value };
  return <Row {...row} {...shown} onPress={() => router.navigate(to)} />;
}

function UnitEntry(row: EntryProps): ReactNode {
  return <Entry {...row} to="/settings/units" />;
}
