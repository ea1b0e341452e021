import { radarAnswerSchema, type RadarAnswer } from "@fairlead/core/api/radar";
import { MINUTE_MS } from "@fairlead/core/time/durations";
import { useQuery } from "@tanstack/react-query";
import { getJson } from "@/api/client";
import { requestStateOf, type RequestState } from "@/api/useAnswer";
import { useServices } from "@/services";

/** A national mosaic is renewed about this often. */
const REFRESH_MS = 2 * MINUTE_MS;

/** Radar is never saved, and is dropped when a refresh fails: an old picture of rain misleads. */
export function useRadar(): { radar: RadarAnswer | null; state: RequestState } {
  const services = useServices();
  const query = useQuery({
    queryKey: ["radar"],
    queryFn: () => getJson(services, "/radar/frames", radarAnswerSchema),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return { radar: query.isSuccess ? query.data : null, state: requestStateOf(query) };
}
