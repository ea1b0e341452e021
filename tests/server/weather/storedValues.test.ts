import { fromStored, toStored } from "@fairlead/server/weather/storedValues";
import { packTile, unpackTile } from "@fairlead/server/weather/tiles";
import { VARIABLES } from "@fairlead/server/weather/variables";
import * as fc from "fast-check";

it.each(Object.values(VARIABLES).flat())("stores the whole range of $name", ({ name, range }) => {
  const stored = toStored(name, Float32Array.from(range));
  expect(Array.from(stored, (value) => fromStored(name, value))).toEqual(range);
});

it("unpacks any tile to the values that were packed", () => {
  const roundTrip = fc.property(fc.int16Array({ minLength: 1, maxLength: 500 }), (values) => {
    expect([...unpackTile(packTile(values))]).toEqual([...values]);
  });
  fc.assert(roundTrip, { seed: 1 });
});
