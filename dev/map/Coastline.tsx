import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { z } from "zod";
import { getJson } from "@/api/client";
import { useServices } from "@/services";
import { usePalette } from "@/theme/PaletteProvider";
import { linePath } from "@/ui/chart/geometry";
import type { Projection } from "./projection";

const ringsSchema = z.array(z.array(z.tuple([z.number(), z.number()])));

interface Props {
  projection: Projection;
  /** Drawn over the land and under its outline. */
  children: ReactNode;
}

/** It comes from the dev server, so that offline the canvas is blank, as the real map's is. */
export function Coastline({ projection, children }: Props): ReactNode {
  const { width, height, toPoint, toPosition } = projection;
  const services = useServices();
  const { colors } = usePalette();

  const topLeft = toPosition({ x: 0, y: 0 });
  const bottomRight = toPosition({ x: width, y: height });
  const path =
    `/dev/coastline?west=${Math.floor(topLeft.lon)}&north=${Math.ceil(topLeft.lat)}` +
    `&east=${Math.ceil(bottomRight.lon)}&south=${Math.floor(bottomRight.lat)}`;
  const { data: rings = [] } = useQuery({
    queryKey: [path],
    queryFn: () => getJson(services, path, ringsSchema),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const outline = rings.map((ring) => linePath(ring.map(([lon, lat]) => toPoint({ lat, lon }))));
  return (
    <>
      <Svg width={width} height={height}>
        <Path d={outline.join("")} fill={colors.land} />
      </Svg>
      {children}
      <Svg width={width} height={height} style={{ position: "absolute" }}>
        <Path d={outline.join("")} fill="none" stroke={colors.coast} strokeLinejoin="round" />
      </Svg>
    </>
  );
}
