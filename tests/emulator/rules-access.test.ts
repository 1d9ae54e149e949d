import { expect, test } from "vitest";

import { REQUEST, rulesUnderTest, time, TRIP, VALID, WHO } from "../support/rules";

const allowed = rulesUnderTest();
const ofEvent = { eventId: "rally" };
const participant = { userId: "owner", eventId: "rally", checklistDoneAt: time(0) };

// [a document, its content, what the owner may do, what a rival may]. Nobody else may do anything.
test.each([
  ["events/rally", {}, "read", "read"],
  ["routePoints/x", ofEvent, "read list", "read list"],
  ["routeParts/x", ofEvent, "read list", "read list"],
  ["checkpoints/x", ofEvent, "read list", "read list"],
  ["speedZones/x", ofEvent, "read list", "read list"],
  ["leaderboard/own", ofEvent, "read list", "read list"],
  ["participants/own", participant, "read list change", ""],
  ["trips/own", TRIP, "read create change", ""],
  ["trips/own/trackPoints/x", VALID.trackPoints, "read list create change", ""],
  ["trips/own/batches/x", VALID.batches, "create change", ""],
  ["trips/own/stages/x", VALID.stages, "read list create change", ""],
  ["trips/own/charges/x", VALID.charges, "read list create change", ""],
  ["trips/own/breaks/x", VALID.breaks, "read list create change", ""],
  ["trips/own/gaps/x", VALID.gaps, "read list create change", ""],
  ["trips/own/penalties/x", { points: 1, evidence: {} }, "read list", ""],
  ["trips/own/scoring/ledger", {}, "", ""],
  ["trips/own/bookmarks/x", {}, "", ""],
  ["deletionRequests/owner", REQUEST, "read create", ""],
  ["drivers/owner", {}, "", ""],
  ["drivers/owner/entries/other", {}, "", ""],
  ["events/rally/ranking/turn", {}, "", ""],
  ["events/rally/publishing/roster", {}, "", ""],
  ["anything/else", { userId: "owner" }, "", ""],
])("%s", async (path, data, owner, rival) => {
  const filter = ["userId", "eventId"].find((field) => field in data);
  const siblings = (db) =>
    filter ? db.doc(path).parent.where(filter, "==", data[filter]) : db.doc(path).parent;
  const acts = {
    read: (db) => db.doc(path).get({ source: "server" }),
    list: (db) => siblings(db).get({ source: "server" }),
    create: (db) => db.doc(path).set(data),
    // The same content again: which changes are valid is the next file's subject.
    change: (db) => db.doc(path).set(data),
    delete: (db) => db.doc(path).delete(),
  };
  const found = {};
  for (const who of WHO) {
    const can = [];
    for (const [name, act] of Object.entries(acts))
      if (await allowed(who, act, { [path]: name === "create" ? null : data })) can.push(name);
    found[who] = can.join(" ");
  }
  expect(found).toEqual({ owner, rival, stranger: "", visitor: "" });
});

test.each(["participants", "trips", "leaderboard", "routePoints"])(
  "nobody lists all of %s",
  async (collection) => {
    expect(
      await allowed("owner", (db) => db.collection(collection).get({ source: "server" })),
    ).toBe(false);
  },
);

test("nobody reads positions across trips", async () => {
  expect(
    await allowed("rival", (db) => db.collectionGroup("trackPoints").get({ source: "server" })),
  ).toBe(false);
});

test.each(["pending", "done"])("once a deletion is %s, the user writes nothing", async (state) => {
  const writes = {
    "participants/own": participant,
    "trips/own": TRIP,
    ...Object.fromEntries(
      Object.entries(VALID).map(([name, data]) => [`trips/own/${name}/x`, data]),
    ),
  };
  for (const [path, data] of Object.entries(writes)) {
    for (const before of [null, data]) {
      expect(
        await allowed("owner", (db) => db.doc(path).set(data), {
          [path]: before,
          "deletionRequests/owner": { ...REQUEST, state },
        }),
        path,
      ).toBe(false);
    }
  }
});
