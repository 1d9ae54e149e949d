import { expect, test } from "vitest";

import { seededDice } from "../../../dev/synthetic/dice";
import { generateDrive } from "../../../dev/synthetic/drive";
import { replayDeliveries } from "../../../organiser/replay/replay";
import { documentOf, outgoingSchema } from "../../../src/domain/records/outgoing";
import { TEN_KM, testPhone } from "../../support/phone";
import { T0 } from "../../support/roads";

const SCHEDULES = Number(process.env.LONGWATT_SCHEDULES ?? 40);

/** What is on the disk, which is all that survives a kill. */
const savedOn = ({ disk }) =>
  [...disk.records].flatMap(([key, json]) => (key.includes("/saved/") ? JSON.parse(json) : []));

function unreliableNetwork(dice, stragglers) {
  return (commit) =>
    new Promise((resolve) => {
      const fate = dice.between(0, 1);
      if (fate < 0.55) resolve(commit());
      else if (fate < 0.67) resolve(commit() && "unanswered");
      else if (fate < 0.8) stragglers.push(() => resolve(commit()));
      else if (fate < 0.92) stragglers.push(resolve.bind(null, commit()));
      else if (fate < 0.96) resolve("unanswered");
      // Otherwise it hangs for ever.
    });
}

test.each(Array.from({ length: SCHEDULES }, (_, seed) => seed))(
  "schedule %i loses and repeats nothing",
  async (seed) => {
    const dice = seededDice(seed);
    const pick = (count) => Math.floor(dice.between(0, count));
    const phone = await testPhone().start();
    const { server } = phone;
    const fixes = [
      ...generateDrive(TEN_KM, { seed, startAt: T0 + 1000, cruiseKmh: 100, carelessness: 0.5 }),
    ];
    const poisonedTimes = new Set([fixes[pick(fixes.length)].ts, fixes[pick(fixes.length)].ts]);
    const stragglers = [];
    const confirmed = new Map();
    const taken = [];

    server.refuses = (_, data) => data.id === "charge-0" || poisonedTimes.has(data.ts?.getTime());
    server.network = unreliableNetwork(dice, stragglers);
    phone.beforeWrite = () => dice.chance(0.015) && phone.kill();
    const revive = async () => {
      while (!phone.alive) await phone.restart();
    };

    for (const fix of fixes) {
      if (dice.chance(0.02)) await phone.set({ signal: dice.chance(0.7) });
      if (dice.chance(0.01))
        phone.login.setState(dice.chance(0.7) ? { userId: "ada", email: "ada" } : null, true);
      if (dice.chance(0.1)) stragglers.splice(pick(stragglers.length), 1)[0]?.();
      await revive();
      if (dice.chance(0.08)) {
        const [slot, pctAfter] = [pick(3), pick(100)];
        const id = `charge-${slot}`;
        const deleting = confirmed.has(id) && dice.chance(0.2);
        if (deleting) phone.rally.logbook.remove({ kind: "charge", id });
        else
          expect(
            phone.charge(id, String(pctAfter), [T0 - (slot + 1) * 60_000, T0 - slot * 60_000]),
          ).toBeNull();
        // A save that the app did not live through was never confirmed to the driver.
        if (phone.alive)
          confirmed.set(id, deleting ? { deleted: true } : { pctAfter, deleted: false });
        else confirmed.delete(id);
      }
      await revive();
      await phone.second(fix);
      const survived = phone.alive;
      await revive();
      if (survived || phone.drive.reading?.ts === fix.ts) taken.push(fix);
    }
    while (phone.log.phase === "recording") {
      phone.rally.marshal.finish();
      await revive();
    }

    phone.beforeWrite = () => undefined;
    server.network = async (commit) => commit();
    await phone.set({ signal: true });
    await phone.signIn();
    await phone.wait(60);
    for (const land of stragglers) land();
    await phone.wait(5);

    const clean = replayDeliveries(
      TEN_KM,
      taken.map((fix) => ({ fix, at: fix.ts })),
    );
    const accepted = clean.points.filter(({ ts }) => !poisonedTimes.has(ts));
    expect(phone.points()).toEqual(clean.points);
    expect(server.points()).toEqual(accepted);
    expect(phone.sync).toMatchObject({
      pendingPoints: 0,
      refusedPoints: clean.points.length - accepted.length,
    });
    expect(server.trip()).toMatchObject({
      state: "finished",
      distanceKm: clean.drive.latest.distanceM / 1000,
      movingSeconds: clean.drive.latest.movingS,
    });
    expect(
      server
        .list("stages")
        .map(({ checkpointId }) => checkpointId)
        .sort(),
    ).toEqual(["first", "second"]);

    for (const { item, synced, failed } of savedOn(phone)) {
      const { path, data } = documentOf(outgoingSchema.parse(item));
      const refused = item.record.id === "charge-0";
      expect({ synced, failed, onServer: server.documents.get(path) }).toEqual({
        synced: !refused,
        failed: refused,
        onServer: refused ? undefined : data,
      });
    }
    confirmed.delete("charge-0");
    for (const [id, values] of confirmed)
      expect(server.documents.get(`trips/car-ada/charges/${id}`)).toMatchObject(values);
  },
);
