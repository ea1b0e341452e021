import { useState, type ReactNode } from "react";
import { BaseRow } from "@/map/components/BaseRow";
import { useBases } from "@/map/useBases";
import { ActionButton } from "@/ui/buttons";
import { RowsCard } from "@/ui/Card";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { Page } from "@/ui/Page";
import { RequestFailed } from "@/ui/RequestFailed";
import { Scroll } from "@/ui/Scroll";

/** A national provider has hundreds of bases, and a boater wants the nearest few. */
const PAGE_SIZE = 20;

/** The bases as text, for when the map is blank or cannot be seen. */
export function BasesScreen(): ReactNode {
  const { bases, state } = useBases();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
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
          <RowsCard>
            {bases.slice(0, shownCount).map((base) => (
              <BaseRow key={base.id} base={base} />
            ))}
          </RowsCard>
        )}
        {bases.length > shownCount && (
          <ActionButton
            kind="outlined"
            label="Show more bases"
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Scroll>
    </Page>
  );
}
