import type { ReactNode } from "react";
import type { ListState } from "@/storage/storedList";
import { EmptyState, Loading, type Explanation } from "@/ui/EmptyState";
import { PagedRows } from "@/ui/PagedRows";

interface Props<Row> {
  list: ListState<Row>;
  whenEmpty: Explanation;
  renderRow: (row: Row) => ReactNode;
}

/** A list kept on the phone, with its loading, failed and empty states. */
export function StoredRows<Row>({ list, whenEmpty, renderRow }: Props<Row>): ReactNode {
  if (list.status === "loading") return <Loading label="Loading" />;
  if (list.status === "failed") {
    return (
      <EmptyState
        icon="alert"
        title="Couldn't read this list"
        message="The phone's storage may be full. Free some space, then restart Fairlead. Help works as usual."
      />
    );
  }
  if (list.rows.length === 0) return <EmptyState {...whenEmpty} />;
  return <PagedRows rows={list.rows} renderRow={renderRow} />;
}
