import { finishOffer } from "../../src/domain/trip/phase";
import type { EmulatorPorts } from "../emulators/address";
import { headlessPhone } from "../phone/headless";
import { generateDrive } from "../synthetic/drive";

interface Rival {
  driveUntil: (now: number) => Promise<void>;
}

const TUNNEL_FIXES = 20;

/** A car that signs in, starts, uploads and finishes through the app's own code. */
export async function enterRival(
  ports: EmulatorPorts,
  email: string,
  startAt: number,
  seed: number,
): Promise<Rival> {
  const { rally, handset, drive } = await headlessPhone(ports, email, { now: startAt });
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
      const due = ahead.splice(0, ahead.findLastIndex(({ ts }) => ts <= now) + 1);
      // It catches up with a fast-forward as if through a tunnel, which makes far fewer batches.
      handset.setState({ signal: due.length < TUNNEL_FIXES });
      await drive(due);
      handset.setState({ signal: true });
      await rally.outbox.pump();
      if (finishOffer(event, rally.drive.getState().reading) === "arrived") rally.marshal.finish();
    },
  };
}
