import { placesAnswerSchema, type Place } from "@fairlead/core/api/places";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getJson } from "@/api/client";
import { positionQuery } from "@/api/requests";
import { requestStateOf, type RequestState } from "@/api/useAnswer";
import { useArea } from "@/position/boat";
import { useServices } from "@/services";

/** A pause in typing this long sends the search. */
const PAUSE_MS = 250;

/** `places` is null until there is a first answer. */
export function usePlaceSearch(text: string): { places: Place[] | null; state: RequestState } {
  const services = useServices();
  const area = useArea();
  const [settled, setSettled] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const path = `/places?${new URLSearchParams({ q: settled })}${area ? `&${positionQuery(area)}` : ""}`;
  const query = useQuery({
    queryKey: ["places", path],
    queryFn: () => getJson(services, path, placesAnswerSchema),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return { places: query.data?.places ?? null, state: requestStateOf(query) };
}
