import { finishOffer } from "../../src/domain/trip/phase";
import type { EmulatorPorts } from "../emulators/address";
import { headlessPhone } from "../phone/headless";
import { generateDrive } from "../synthetic/drive";

export interface Rival {
  driveUntil: (now: number) => Promise<void>;
}

/** A car that signs in, starts, uploads and finishes through the app's own code. */
export async function enterRival(
  ports: EmulatorPorts,
  email: string,
  startAt: number,
  seed: number,
): Promise<Rival> {
  const { rally, drive } = await headlessPhone(ports, email, { now: startAt });
  const { event, roadbook } = rally.event.getState();
  const ahead = [
    ...generateDrive(roadbook.course, {
      seed,
      startAt,
      cruiseKmh: 62 + 6 * seed,
      carelessness: 0.06 * (seed % 4),
      stopSeconds: 150,
    }),
  ];
  rally.marshal.completeChecklist();

  return {
    async driveUntil(now) {
      if (now < startAt) return;
      rally.marshal.start();
      await drive(ahead.splice(0, ahead.findLastIndex(({ ts }) => ts <= now) + 1));
      if (finishOffer(event, rally.drive.getState().reading) === "arrived") rally.marshal.finish();
    },
  };
}
