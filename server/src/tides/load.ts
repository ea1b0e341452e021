import { createHash } from "node:crypto";
import type { Database } from "../database";
import { importAlone } from "../imports";
import { bundledStations } from "./bundled";

/** Stores the bundled stations and returns how many it wrote: none if they were there already. */
export function loadStations({ sequelize, stations }: Database): Promise<number> {
  const bundled = bundledStations();
  const edition = createHash("sha256").update(JSON.stringify(bundled)).digest("base64url");
  return importAlone(sequelize, "stations", async (transaction) => {
    if ((await stations.count({ where: { edition }, transaction })) === bundled.length) return 0;
    await stations.destroy({ where: {}, transaction });
    await stations.bulkCreate(
      bundled.map((station) => ({ ...station, edition })),
      { transaction, returning: false },
    );
    await sequelize.query("ANALYZE stations", { transaction });
    return bundled.length;
  });
}
