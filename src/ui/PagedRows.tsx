import { useState, type ReactNode } from "react";
import { ActionButton } from "@/ui/buttons";
import { RowsCard } from "@/ui/Card";

const PAGE_SIZE = 20;

interface Props<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
}

/** For a list that can run to hundreds, of which the first few matter most. */
export function PagedRows<Row>({ rows, renderRow }: Props<Row>): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowsCard>{rows.slice(0, shownCount).map(renderRow)}</RowsCard>
      {rows.length > shownCount && (
        <ActionButton
          kind="outlined"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
