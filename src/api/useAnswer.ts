import { latLonSchema } from "@fairlead/core/api/common";
import type { LatLon } from "@fairlead/core/geo";
import { MINUTE_MS } from "@fairlead/core/time/durations";
import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";
import { getJson, ServerError } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import type { AnswerRequest } from "@/api/requests";
import { logFailure } from "@/log";
import { useServices } from "@/services";
import { readAnswer, writeAnswer } from "@/storage/savedAnswers";

/** Signal comes and goes on the water, so a failed request is tried again this often. */
const AFTER_FAILURE_MS = MINUTE_MS;

export interface Answer<T> {
  data: T;
  fetchedAtMs: number;
  position: LatLon | null;
}

export interface RequestState {
  isFetching: boolean;
  failure: "offline" | "server" | null;
  retry: () => void;
}

export interface AnswerState<T> extends RequestState {
  /** The server's answer, or else the last one saved, however old. */
  answer: Answer<T> | null;
  /** Whether `answer` is the reply to this very request, and nothing has failed since. */
  isLive: boolean;
  /** There is nothing to show yet, and there may be soon. */
  isLoading: boolean;
}

export function useAnswer<T>(request: AnswerRequest<T>): AnswerState<T> {
  const services = useServices();
  const { route, locationId, query, schema, refreshMs } = request;
  const saved = useSavedAnswer(request);
  const live = useQuery({
    queryKey: ["live", route, locationId, query],
    queryFn: async () => keepAnswer(request, await getJson(services, route + query, schema)),
    enabled: query !== null,
    staleTime: refreshMs,
    refetchOnWindowFocus: "always",
    refetchInterval: ({ state }) => (state.status === "error" ? AFTER_FAILURE_MS : refreshMs),
  });

  const answer = live.data ?? saved.data ?? null;
  return {
    answer,
    isLive: live.isSuccess,
    isLoading: answer === null && (live.isFetching || (saved.isPending && !live.isError)),
    ...requestStateOf(live),
  };
}

/** The last answer saved on the phone. It never touches the network. */
export function useSavedAnswer<T>(request: AnswerRequest<T>): UseQueryResult<Answer<T> | null> {
  return useQuery({
    queryKey: savedKey(request),
    queryFn: async () => {
      const stored = storedSchema.parse(await readAnswer(request));
      return stored && { ...stored, data: request.schema.parse(stored.data) };
    },
    staleTime: Infinity,
  });
}

/** Saves a good answer, without waiting for the write: a stuck database must not hold it up. */
export function keepAnswer<T>(
  request: AnswerRequest<T>,
  fresh: T,
  fetchedAtMs = Date.now(),
): Answer<T> {
  const previous = queryClient.getQueryData<Answer<T> | null>(savedKey(request));
  const data = previous && request.merge ? request.merge(fresh, previous.data) : fresh;
  const answer = { data, fetchedAtMs, position: request.position };
  writeAnswer(request, answer)
    .then(() => queryClient.invalidateQueries({ queryKey: savedKey(request) }))
    .catch(logFailure("Saving an answer"));
  return answer;
}

export function refreshAnswers(route: string): void {
  void queryClient.invalidateQueries({ queryKey: ["live", route] });
}

export function requestStateOf(query: UseQueryResult): RequestState {
  // A query with no data forgets its error while it tries again, but it has still failed.
  const hasFailed = !query.isSuccess && query.errorUpdateCount > 0;
  const cause = query.error instanceof ServerError ? "server" : "offline";
  return {
    isFetching: query.isFetching,
    failure: hasFailed ? cause : null,
    retry: () => void query.refetch(),
  };
}

const storedSchema = z
  .object({ data: z.unknown(), fetchedAtMs: z.number(), position: latLonSchema.nullable() })
  .nullable();

function savedKey<T>({ route, locationId }: AnswerRequest<T>): QueryKey {
  return ["saved", route, locationId];
}
