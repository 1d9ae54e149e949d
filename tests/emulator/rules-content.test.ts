import { describe, expect, test } from "vitest";

import { batchWrites } from "../../src/domain/records/batch";
import { POINT, REQUEST, rulesUnderTest, time, TRIP, VALID } from "../support/rules";

const allowed = rulesUnderTest();
const writes = (path, before, after, world = {}) =>
  allowed("owner", (db) => db.doc(path).set(after), { ...world, [path]: before });
const stint = (recorderId, seconds) => ({ recorderId, from: time(seconds) });
const FINISHED = { ...TRIP, state: "finished", finishedAt: time(100) };
const ENTRY = { id: ["y"], tripId: ["theirs"], revision: [0, 1.5, 1_000_001] };
const ID = ["", "x".repeat(201), ["x"]];
const NUMBERED_TIMES = { startAt: 1, endAt: 2 };

describe.each([
  [
    "trips/own",
    TRIP,
    {
      id: ["y"],
      participantId: ["y"],
      userId: ["rival"],
      eventId: ["other"],
      state: ["finished", "notStarted"],
      startedAt: [time(-1)],
      finishedAt: [time(1)],
      retiredAt: [time(-1)],
      distanceKm: [-1, 100_001],
      movingSeconds: [-1, 0.5],
      revision: [0],
      stints: [[], [stint("", 0)], [{ ...stint("a", 0), more: 1 }], [stint("a", 0), stint("b", 1)]],
    },
    [
      { ...FINISHED, finishedAt: time(-1) },
      { startedAt: 1, stints: [{ recorderId: "a", from: 1 }] },
    ],
    [FINISHED],
  ],
  [
    "trips/own/trackPoints/x",
    VALID.trackPoints,
    {
      id: ["y"],
      tripId: ["theirs"],
      recorderId: ID,
      lat: [-90.1, 90.1, NaN],
      lng: [-181, 181],
      speedKmh: [-1, 401],
      accuracyM: [0, 50.1],
      distanceM: [-1, 0.5],
      movingS: [-1],
    },
    [],
    [{ accuracyM: 50, warnedAt: time(0), mocked: true }],
  ],
  [
    "trips/own/batches/x",
    VALID.batches,
    { recorderId: ID, times: [[], Array(201).fill(1), "text"] },
    [],
    [],
  ],
  [
    "trips/own/stages/x",
    VALID.stages,
    { ...ENTRY, checkpointId: ID, batteryPct: [-1, 101, 1.5], energyKwh: [-1, 201] },
    [],
    [{ batteryPct: null, energyKwh: null }],
  ],
  [
    "trips/own/charges/x",
    VALID.charges,
    { ...ENTRY, endAt: [time(0)], pctBefore: [-1, 81], pctAfter: [19, 101], kwhAdded: [-1, 201] },
    [NUMBERED_TIMES],
    [{ pctAfter: 20, kwhAdded: null }],
  ],
  [
    "trips/own/breaks/x",
    VALID.breaks,
    { ...ENTRY, endAt: [time(0)] },
    [NUMBERED_TIMES],
    [{ endAt: null }],
  ],
  [
    "trips/own/gaps/x",
    VALID.gaps,
    { ...ENTRY, endAt: [time(0)], cause: ["other"] },
    [NUMBERED_TIMES],
    [{ cause: "permission" }],
  ],
  [
    "deletionRequests/owner",
    REQUEST,
    { id: ["rival"], userId: ["rival"], state: ["done"] },
    [],
    [],
  ],
])("a new %s", (path, valid, badValues, badChanges, goodChanges) => {
  test("is refused with a field extra, missing, of the wrong type or out of range", async () => {
    const without = (field) =>
      Object.fromEntries(Object.entries(valid).filter(([name]) => name !== field));
    const spoiled = [
      ...[{ extra: 1 }, ...badChanges].map((change) => ({ ...valid, ...change })),
      ...Object.keys(valid).flatMap((field) => [
        { ...without(field), extra: 1 },
        ...[{ wrong: "type" }, ...(badValues[field] ?? [])].map((value) => ({
          ...valid,
          [field]: value,
        })),
      ]),
    ];
    for (const data of spoiled)
      expect(await writes(path, null, data), JSON.stringify(data)).toBe(false);
  });

  test("is accepted at the edges", async () => {
    for (const change of [{}, ...goodChanges])
      expect(await writes(path, null, { ...valid, ...change })).toBe(true);
  });
});

const many = Array.from({ length: 51 }, (_, n) => stint("phone", n));

test.each([
  ["finishes", TRIP, { ...FINISHED, revision: 3 }, true],
  ["retires", TRIP, { retiredAt: time(5), revision: 3 }, true],
  ["is sent again after finishing", FINISHED, FINISHED, true],
  [
    "is taken over by a phone that missed a revision",
    TRIP,
    { stints: [stint("phone", 0), stint("new", 5)], revision: 1 },
    true,
  ],
  ["goes back to active", FINISHED, { revision: 3 }, false],
  ["changes its finish", FINISHED, { ...FINISHED, finishedAt: time(50), revision: 3 }, false],
  [
    "changes its start",
    TRIP,
    { startedAt: time(9), stints: [stint("phone", 9)], revision: 3 },
    false,
  ],
  [
    "changes its start in a takeover",
    TRIP,
    { startedAt: time(1), stints: [stint("phone", 1), stint("new", 5)], revision: 3 },
    false,
  ],
  ["takes back a retirement", { ...TRIP, retiredAt: time(5) }, { revision: 3 }, false],
  ["changes without a new revision", TRIP, { distanceKm: 2 }, false],
  [
    "is taken over in the past",
    TRIP,
    { stints: [stint("phone", 0), stint("new", 0)], revision: 3 },
    false,
  ],
  ["gains two stints at once", TRIP, { stints: many.slice(0, 3), revision: 3 }, false],
  [
    "gains a 51st stint",
    { ...TRIP, stints: many.slice(0, 50) },
    { stints: many, revision: 3 },
    false,
  ],
  [
    "is written by the phone that lost it",
    { ...TRIP, stints: many.slice(0, 2) },
    { revision: 9 },
    false,
  ],
])("a trip that %s", async (_, before, change, expected) => {
  expect(await writes("trips/own", before, { ...TRIP, ...change })).toBe(expected);
});

test.each(["stages", "charges", "breaks", "gaps"])(
  "an old revision of one of the %s cannot replace a newer",
  async (name) => {
    const revised = (revision) =>
      writes(`trips/own/${name}/x`, VALID[name], {
        ...VALID[name],
        revision,
        [name === "stages" ? "arrivedAt" : "endAt"]: time(9),
      });
    expect([await revised(1), await revised(2), await revised(3)]).toEqual([false, false, true]);
  },
);

test("a stored point or marker cannot be changed", async () => {
  expect(
    await writes("trips/own/trackPoints/x", VALID.trackPoints, {
      ...VALID.trackPoints,
      speedKmh: 40,
    }),
  ).toBe(false);
  expect(await writes("trips/own/batches/x", VALID.batches, { ...VALID.batches, times: [1] })).toBe(
    false,
  );
});

test("a full batch is accepted long after the finish or a dnf, but not before its trip exists", async () => {
  const upload = (db) =>
    batchWrites(
      "own",
      "phone",
      Array.from({ length: 200 }, (_, n) => ({ ...POINT, ts: POINT.ts + n })),
    )
      .reduce((batch, { path, data }) => batch.set(db.doc(path), data), db.batch())
      .commit();
  expect(await allowed("owner", upload, { "trips/own": null })).toBe(false);
  expect(
    await allowed("owner", upload, {
      "trips/own": FINISHED,
      "participants/own": { userId: "owner", status: "dnf" },
    }),
  ).toBe(true);
});

test.each([
  [{ checklistDoneAt: time(0) }, true],
  [{ checklistDoneAt: "now" }, false],
  [{ checklistDoneAt: time(0), status: "finished" }, false],
  [{ checklistDoneAt: time(0), creditedCheckpointIds: ["c"] }, false],
  [{ checklistDoneAt: time(0), eventId: "other" }, false],
])("a participant changing %j", async (change, expected) => {
  expect(await allowed("owner", (db) => db.doc("participants/own").update(change))).toBe(expected);
});
