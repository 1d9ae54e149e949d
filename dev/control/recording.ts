import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { measureRoute } from "../../organiser/course/measure";
import { zonesAlong } from "../../organiser/course/zones";
import { Problems } from "../../organiser/input/problems";
import { deliveriesOf } from "../../organiser/replay/deliveries";
import { readDriveFile } from "../../organiser/replay/drive-file";
import { replayDeliveries } from "../../organiser/replay/replay";
import type { Server } from "../../organiser/server/connect";
import { NO_COURSE } from "../../src/domain/course/course";
import { lengthOf } from "../../src/domain/course/route";
import type { Fix } from "../../src/domain/drive/fix";
import { seedEvent } from "../demo/seed";
import { spacedCheckpoints } from "../synthetic/course";
import type { Recording } from "./protocol";

function readDrive(csv: Buffer): Fix[] {
  const folder = mkdtempSync(join(tmpdir(), "longwatt-"));
  try {
    writeFileSync(join(folder, "recording.csv"), csv);
    return readDriveFile(join(folder, "recording.csv"));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Publishes a one-car event whose route is the recorded drive. */
export async function layEventAlong(
  server: Server,
  csv: Buffer,
  startAt: number,
): Promise<Recording> {
  const deliveries = deliveriesOf(readDrive(csv));
  const { points } = replayDeliveries(NO_COURSE, deliveries);
  const route = measureRoute(
    points.filter(({ distanceM }, index) => distanceM !== points[index - 1]?.distanceM),
  );
  const km = lengthOf(route);
  if (km < 1) throw new Error("The recording covers less than 1 km.");

  const id = randomUUID().slice(0, 8);
  const email = `recording-${id}@longwatt.test`;
  const stretches = [50, 80].map((limitKmh, index) => ({
    limitKmh,
    fromKm: km * (0.3 + 0.3 * index),
    toKm: km * (0.32 + 0.3 * index),
  }));
  await seedEvent(server, {
    id,
    name: "Your recording",
    startAt,
    startWindowMin: 24 * 60,
    route,
    checkpoints: spacedCheckpoints(route, 3, id),
    zones: zonesAlong(route, stretches, "recording", new Problems()),
    entrants: [{ carNumber: 1, displayName: "Test driver", email, vehicleModel: "Recorded car" }],
    warnings: [],
  });
  return { id, email, deliveries };
}
