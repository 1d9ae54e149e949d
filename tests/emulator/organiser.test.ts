import { readFileSync, statSync, writeFileSync } from "node:fs";

import { confirmPasswordReset, inMemoryPersistence } from "firebase/auth";
import { expect, onTestFinished, test } from "vitest";

import { TEST_PASSWORD } from "../../dev/demo/logins";
import { publishQuietly } from "../../dev/demo/seed";
import { DEMO_PROJECT } from "../../dev/emulators/address";
import { emulatedBackend } from "../../dev/emulators/backend";
import { headlessPhone } from "../../dev/phone/headless";
import { comparePlan } from "../../organiser/publish/publish";
import { readCars } from "../../organiser/server/cars";
import { npmRun, scratchFiles } from "../support/files";
import { courseThrough, drive, T0 } from "../support/roads";
import { doc, freshEvent, ports, read, server } from "../support/server";
import { courseOf, writeTrip } from "../support/uploads";

const eventFile = (limitKmh) => `name: Club Run
startAt: 2027-06-12T10:00:00+02:00
startWindowMin: 30
route: route.gpx
checkpoints: [{ name: Bridge, km: 1.5 }, { name: Far, km: 30 }]
zones: [{ fromKm: 0.5, toKm: 1, limitKmh: ${limitKmh} }, { fromKm: 2, toKm: 2.3, limitKmh: 50 }]
entries: entries.csv`;

test("publish, drive, correct a zone, rescore, rule and export", async () => {
  const path = scratchFiles({
    "event.yaml": eventFile(30),
    "route.gpx": readFileSync("dev/demo/route.gpx"),
    "entries.csv": "car;name;email;vehicle\n5;=1+1;club@longwatt.test;Zoé",
  });
  const file = (name) => readFileSync(path(name), "utf8");
  const attempt = (command, ...args) =>
    npmRun("organiser", command, path("event.yaml"), ...args, "--project", DEMO_PROJECT);
  async function organiser(...args) {
    const result = await attempt(...args);
    expect(result).toMatchObject({ exitCode: 0, stderr: "" });
    return result.stdout;
  }

  expect(await attempt("publish")).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(`Project: ${DEMO_PROJECT}`),
    stderr: "Nothing was written.",
  });
  expect(await read("events/club-run-2027")).toBeUndefined();
  await organiser("publish", "--yes");
  const links = "club-run-2027.private-links.txt";
  expect(statSync(path(links)).mode & 0o777).toBe(0o600);
  await confirmPasswordReset(
    emulatedBackend(ports(), inMemoryPersistence, "reset").auth,
    /oobCode=([^&]+)/.exec(file(links))[1],
    TEST_PASSWORD,
  );
  await expect.poll(async () => (await readCars(server().db, "club-run-2027"))[0].row).toBeTruthy();

  const phone = await headlessPhone(ports(), "club@longwatt.test", { now: T0 });
  onTestFinished(phone.kill);
  const { rally } = phone;
  const penaltyPoints = () => expect.poll(() => rally.standings.getState().ownRow?.penaltyPoints);
  rally.marshal.completeChecklist();
  rally.marshal.start();
  await phone.drive(drive(rally.event.getState().roadbook.course, [[70, 142]]));
  await penaltyPoints().toBe(5);

  writeFileSync(path("event.yaml"), eventFile(80).replace("10:00", "10:10"));
  expect(await organiser("publish", "--yes")).toContain(
    "  - Update the event; details: startAt, courseVersion; zones: 1 changed\nUpdate",
  );
  expect(await organiser("rescore")).toBe("Car 5: 5 penalty points before, 2 now.");
  await expect
    .poll(() =>
      rally.event
        .getState()
        .roadbook.course.speedZones.map(({ limitKmh }) => limitKmh)
        .sort(),
    )
    .toEqual([50, 80]);
  expect(await organiser("status")).toMatch(
    /5 +=1\+1 +started +done +2\.\d .*started 10 minutes before the window/,
  );

  await Promise.all([
    organiser(
      "void",
      "5",
      rally.log.getState().penalties[0].id.slice(0, 8),
      "--reason",
      "-Sign hidden",
    ),
    organiser("penalise", "5", "7", "--reason", "Towed"),
    organiser("credit", "5", "far"),
    organiser("dnf", "5"),
  ]);
  await penaltyPoints().toBe(7);
  await expect.poll(() => rally.log.getState().phase).toBe("out");
  await organiser("reinstate", "5");
  await expect.poll(() => rally.standings.getState().ownRow.status).toBe("started");
  expect(rally.event.getState().participant.creditedCheckpointIds).toHaveLength(1);

  await Promise.all([
    organiser("results", path("out")),
    organiser("track", "5", path("track.csv")),
  ]);
  expect(file("out/standings.csv")).toMatch(/\n1,5,"'=1\+1",Zoé,started,2\.\d,0,7,/);
  expect(file("out/stages.csv")).toContain("Bridge");
  expect(file("out/penalties.csv")).toMatch(/Z,0,20,\d+,2\.\d+,,"'-Sign hidden"/);
  const replayed = await npmRun(
    "replay",
    path("track.csv"),
    "--course",
    path("out/course.json"),
    "--json",
  );
  expect(JSON.parse(replayed.stdout).penalties).toMatchObject([{ points: 2, overKmh: 20 }]);
});

test("an interrupted publish leaves the old course whole, and the next run does only the rest", async () => {
  const event = await freshEvent();
  const old = await courseOf(event);
  const checkpoints = event.checkpoints.map((checkpoint, n) =>
    n === 0 ? { ...checkpoint, name: "Renamed" } : { ...checkpoint, lat: 47 },
  );
  const plan = {
    ...event,
    checkpoints,
    route: courseThrough([
      [0, 0],
      [0, 2500],
    ]).route,
  };
  const stepsLeft = async () => (await comparePlan(server(), plan, "")).steps;

  await (await stepsLeft())[0].run(() => undefined);
  const phone = await headlessPhone(ports(), event.cars[0].email);
  onTestFinished(phone.kill);
  expect(phone.rally.event.getState().roadbook.course).toEqual(old);

  expect((await stepsLeft()).map(({ sentence }) => sentence.slice(0, 16))).toEqual([
    "Update the event",
    "Remove 601 point",
  ]);
  await publishQuietly(server(), plan);
  expect(await stepsLeft()).toEqual([]);
  await expect
    .poll(() => phone.rally.event.getState().roadbook.course)
    .toMatchObject({ route: plan.route, checkpoints: old.checkpoints.map(({ id }) => ({ id })) });
});

test("publishing again never drops a car with a trip, nor brings back a deleted driver", async () => {
  const event = await freshEvent({ cars: 3 });
  const [driving, , deleted] = event.cars;
  await writeTrip(driving);
  await doc(`deletionRequests/${deleted.userId}`).set({
    userId: deleted.userId,
    createdAt: new Date(),
    state: "pending",
  });
  await expect
    .poll(() => read(`deletionRequests/${deleted.userId}`))
    .toMatchObject({ state: "done" });

  await publishQuietly(server(), { ...event, entrants: event.entrants.slice(2) });
  expect(await readCars(server().db, event.id)).toMatchObject([
    { id: driving.id, trip: { state: "active" } },
  ]);
  await expect(
    comparePlan(
      server(),
      { ...event, entrants: [{ ...event.entrants[0], email: "else@longwatt.test" }] },
      "",
    ),
  ).rejects.toThrow("already started");
});
