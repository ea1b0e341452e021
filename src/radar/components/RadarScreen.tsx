import type { ReactNode } from "react";
import { RadarMap } from "@/radar/components/RadarMap";
import { useRadar } from "@/radar/useRadar";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Page } from "@/ui/Page";
import { RequestFailed } from "@/ui/RequestFailed";
import { Scroll } from "@/ui/Scroll";

export function RadarScreen(): ReactNode {
  const { radar, state } = useRadar();
  return (
    <Page title="Radar" hasBack>
      {radar && radar.frames.length > 0 ? (
        <RadarMap radar={radar} />
      ) : (
        <Scroll>
          {state.failure && (
            <RequestFailed subject="radar" title="Radar needs a connection" state={state} />
          )}
          {!radar && !state.failure && <Loading label="Loading radar" />}
          {radar && (
            <EmptyState
              icon="radar"
              title="No recent radar"
              message="There are no pictures from the last hour. That doesn't mean there is no rain."
              action={{ label: "Retry", onPress: state.retry }}
            />
          )}
        </Scroll>
      )}
    </Page>
  );
}
