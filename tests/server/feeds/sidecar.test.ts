import { parseSidecar, pickFields, rangesOf } from "@fairlead/server/feeds/sidecar";

const FIELDS = parseSidecar(`1:0:d=2027010706:UGRD:80 m above ground:6 hour fcst:
2.1:100:d=2027010706:UGRD:10 m above ground:6 hour fcst:
2.2:100:d=2027010706:VGRD:10 m above ground:6 hour fcst:
3:300:d=2027010706:PRATE:surface:0-6 hour ave fcst:
4:400:d=2027010706:PRATE:surface:6 hour fcst:
5:500:d=2027010706:CSNOW:surface:0-6 hour ave fcst:
6:600:d=2027010706:APCP:surface:0-6 hour acc fcst:
7:700:d=2027010706:LAND:surface:6 hour fcst:
`);

function ranges(variables, level = "surface", step = 6) {
  const wanted = variables.map((variable) => ({ variable, level }));
  return rangesOf(pickFields(FIELDS, wanted, step));
}

describe("a sidecar", () => {
  it("gives a message that holds two wanted fields once, and not another level's", () => {
    expect(ranges(["UGRD", "VGRD"], "10 m above ground")).toEqual([{ first: 100, last: 299 }]);
  });

  it("gives the instant value where there is also a mean", () => {
    expect(ranges(["PRATE"])).toEqual([{ first: 400, last: 499 }]);
  });

  it("gives the mean where there is no instant value", () => {
    expect(ranges(["CSNOW"])).toEqual([{ first: 500, last: 599 }]);
  });

  it("never gives a total", () => {
    expect(ranges(["APCP"])).toEqual([]);
  });

  it("gives nothing for another hour", () => {
    expect(ranges(["PRATE"], "surface", 16)).toEqual([]);
  });

  it("joins neighbors into one range", () => {
    expect(ranges(["CSNOW", "PRATE"])).toEqual([{ first: 400, last: 599 }]);
  });

  it("runs the last field to the end of the file", () => {
    expect(ranges(["LAND"])).toEqual([{ first: 700, last: null }]);
  });
});
