import { positionText } from "@fairlead/core/coordinates/format";
import type { ReactNode } from "react";
import { useSnapshot } from "valtio";
import { deleteHelpRequest, helpRequests, type HelpRequest } from "@/help/helpRequests";
import { isFixStale } from "@/position/fix";
import { accuracyText } from "@/position/fixWords";
import { useSettings } from "@/storage/settings";
import { useTimeFormat } from "@/time/timeFormat";
import { Deletable } from "@/ui/Deletable";
import { Page } from "@/ui/Page";
import { unbroken } from "@/ui/phrases";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { Footnotes } from "@/ui/sections";
import { StoredRows } from "@/ui/StoredRows";

export function HelpRequestsScreen(): ReactNode {
  const list = useSnapshot(helpRequests.state);
  return (
    <Page title="Help requests" hasBack hasSettings={false}>
      <Scroll>
        <StoredRows
          list={list}
          whenEmpty={{
            icon: "history",
            title: "No help requests",
            message:
              "Each call or text that you start from Help is listed here with your position.",
          }}
          renderRow={(request) => <RequestRow key={request.id} request={request} />}
        />
        {list.rows.length > 0 && (
          <Footnotes lines={["Fairlead can't tell whether a call or a text got through."]} />
        )}
      </Scroll>
    </Page>
  );
}

function RequestRow({ request }: { request: HelpRequest }): ReactNode {
  const { id, method, lat, lon, accuracyM, fixedAt } = request;
  const { coordFormat } = useSettings();
  const format = useTimeFormat();
  const createdMs = Date.parse(request.createdAt);
  const fixedMs = fixedAt === null ? createdMs : Date.parse(fixedAt);

  const kind = method === "call" ? "Call" : "Text";
  const when = format.dateAndTime(createdMs);
  const lines = [
    when,
    lat === null || lon === null
      ? "No position"
      : unbroken(positionText({ lat, lon }, coordFormat)),
    accuracyM !== null && `Accuracy ${accuracyText(accuracyM)}`,
    isFixStale({ timeMs: fixedMs }, createdMs) && `Last fix ${format.past(fixedMs, createdMs)}`,
  ];
  return (
    <Deletable
      verb="Delete"
      name={`the ${kind.toLowerCase()} of ${when}`}
      onDelete={() => deleteHelpRequest(id)}
    >
      <Row
        icon={method === "call" ? "call" : "message"}
        title={`${kind} started`}
        detail={lines.filter(Boolean).join("\n")}
      />
    </Deletable>
  );
}
