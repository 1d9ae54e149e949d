import { expect, test } from "vitest";

import { POINTS_KEY } from "../../../src/services/sync/outbox.service";
import { settle, testPhone } from "../../support/phone";

const batches = ({ server }) => server.requests.filter(({ writes }) => writes.length > 1);
const intervals = (requests) => requests.slice(1).map(({ at }, n) => (at - requests[n].at) / 1000);

test("points go up every 10 s while moving and every 60 s while stopped", async () => {
  const phone = await testPhone().start();
  await phone.go(90, 41);
  expect(intervals(batches(phone)).slice(-2)).toEqual([10, 10]);
  await phone.go(0, 300);
  expect(intervals(batches(phone)).slice(-2)).toEqual([60, 60]);
});

test("an entry goes up at once", async () => {
  const phone = await testPhone().start();
  phone.charge("a");
  await settle();
  expect(phone.server.list("charges")).toHaveLength(1);
});

test("a backlog goes up on reconnecting: the trip first, then in order, 200 points at most", async () => {
  const phone = await testPhone().signIn();
  await phone.set({ signal: false });
  await phone.start();
  await phone.go(80, 430);
  phone.charge("a");
  expect(phone.sync).toMatchObject({ pendingPoints: 430, stalled: true });

  await phone.set({ signal: true });
  const sent = phone.server.requests.map(({ writes }) =>
    writes.length > 1 ? writes.length - 1 : writes[0].path.split("/").at(-2),
  );
  expect(sent).toEqual(["participants", "trips", "stages", "stages", "charges", 200, 200, 30]);
  expect(phone.sync).toMatchObject({ pendingPoints: 0, stalled: false });
});

test("unanswered uploads back off to 16 s", async () => {
  const phone = await testPhone().start();
  phone.server.network = async () => "unanswered";
  phone.server.requests.length = 0;
  phone.charge("a");
  await settle();
  await phone.wait(50);
  expect(intervals(phone.server.requests)).toEqual([1, 2, 4, 8, 16, 16]);
  expect(phone.log.unsynced).toMatchObject([{ failed: false }]);
});

test("an edit made during an upload is not marked synced by that upload's answer", async () => {
  const phone = await testPhone().start();
  phone.charge("a", "70");
  phone.charge("a", "90");
  await settle();
  expect(phone.server.list("charges")).toMatchObject([{ pctAfter: 90, revision: 2 }]);
});

test("a request that hangs is given up after 20 s", async () => {
  const phone = await testPhone().start();
  const { network } = phone.server;
  phone.server.network = () => new Promise(() => undefined);
  phone.charge("a");
  phone.server.network = network;
  await phone.wait(19);
  expect(phone.server.list("charges")).toEqual([]);
  await phone.wait(2);
  expect(phone.server.list("charges")).toHaveLength(1);
});

test("a refused entry and a refused point are set aside while the rest go on, and can be retried", async () => {
  const phone = await testPhone().start();
  const poisoned = phone.now + 25_000;
  phone.server.refuses = (_, data) => data.id === "bad" || data.ts?.getTime() === poisoned;
  await phone.set({ signal: false });
  phone.charge("bad");
  await phone.go(90, 70);
  phone.charge("good");
  await phone.set({ signal: true });
  expect(phone.server.list("charges")).toMatchObject([{ id: "good" }]);
  expect(phone.server.points()).toHaveLength(69);
  expect(phone.log.unsynced).toMatchObject([{ failed: true }]);
  expect(phone.sync).toMatchObject({ pendingPoints: 0, refusedPoints: 1 });

  phone.server.refuses = () => false;
  phone.rally.outbox.retry("charge/bad");
  phone.rally.outbox.retry(POINTS_KEY);
  await settle();
  expect(phone.server.points()).toEqual(phone.points());
  expect(phone.log.unsynced).toEqual([]);
});

test("discarding a refused edit goes back to what the server has", async () => {
  const phone = await testPhone().start();
  phone.charge("a", "70");
  await settle();
  phone.server.refuses = () => true;
  phone.charge("a", "90");
  await settle();
  phone.rally.outbox.discard("charge/a");
  expect(phone.log).toMatchObject({ charges: [{ pctAfter: 70 }], unsynced: [] });
});

test("records wait, unfailed, while their trip is refused", async () => {
  const phone = testPhone();
  phone.server.refuses = (path) => path === "trips/car-ada";
  await phone.start();
  await phone.go(90, 30);
  phone.charge("a");
  await settle();
  expect(phone.log.unsynced.map(({ item, failed }) => [item.kind, failed])).toEqual([
    ["trip", true],
    ["charge", false],
  ]);
  expect(phone.sync).toMatchObject({ pendingPoints: 30, refusedPoints: 0 });

  phone.server.refuses = () => false;
  phone.rally.outbox.retry("trip/car-ada");
  await settle();
  expect(phone.server.points()).toHaveLength(30);
});
