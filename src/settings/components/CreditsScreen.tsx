import type { ReactNode } from "react";
import { RowsCard } from "@/ui/Card";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";

const CREDITS = {
  Tides:
    "Harmonics from NOAA, TICON-4 and others, through the Neaps tide database (CC BY 4.0). Each station's own credit is under its tides.",
  "Weather, alerts and radar":
    "Open data from national weather services. The source is named under each forecast and on the radar.",
  "Towns and ZIP codes": "GeoNames (geonames.org), CC BY 4.0.",
  "Names of waters": "© OpenStreetMap contributors, ODbL.",
  "Coasts and lakes": "Natural Earth, public domain.",
  Map: "© Mapbox and © OpenStreetMap contributors.",
  "Sun and moon": "Calculated on this phone with SunCalc.",
  "Type and icons":
    "Inter (SIL Open Font License), Feather (MIT) and Material Design Icons (Apache 2.0).",
};

export function CreditsScreen(): ReactNode {
  return (
    <Page title="Data credits" hasBack hasSettings={false}>
      <Scroll>
        <RowsCard style={{ paddingVertical: 6 }}>
          {Object.entries(CREDITS).map(([title, detail]) => (
            <Row key={title} title={title} detail={detail} />
          ))}
        </RowsCard>
      </Scroll>
    </Page>
  );
}
