import type { ReactNode } from "react";
import { BaseRow } from "@/map/components/BaseRow";
import { useBases } from "@/map/useBases";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { Page } from "@/ui/Page";
import { PagedRows } from "@/ui/PagedRows";
import { RequestFailed } from "@/ui/RequestFailed";
import { Scroll } from "@/ui/Scroll";

/** The bases as text, for when the map is blank or cannot be seen. */
export function BasesScreen(): ReactNode {
  const { bases, state } = useBases();
  return (
    <Page title="Assistance bases" hasBack>
      <Scroll>
        <OfflineNotice state={state} />
        {!state.answer && !state.failure && <Loading label="Loading bases" />}
        {!state.answer && state.failure && <RequestFailed subject="bases" state={state} />}
        {state.answer && bases.length === 0 && (
          <EmptyState
            icon="base"
            title="No bases listed"
            message="You can still reach dispatch with the Help button."
          />
        )}
        {bases.length > 0 && (
          <PagedRows rows={bases} renderRow={(base) => <BaseRow key={base.id} base={base} />} />
        )}
      </Scroll>
    </Page>
  );
}
