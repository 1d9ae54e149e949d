import { z } from "zod";

import type { Roadbook } from "../course/roadbook";
import { positionAtKm } from "../course/route";
import type { Pass } from "../course/route-index";
import { LONGEST_FREEZE_MS, LONGEST_STEP_MS, type Sighting } from "../drive/fix";
import { TOP_SPEED_KMH } from "../drive/jumps";
import { metresBetween } from "../geometry";
import { metresAt, MINUTE } from "../units";

/** Another leg of the route that the car may really be on. */
const claimSchema = z.object({
  km: z.number(),
  fromKm: z.number(),
  /** Progress moves to this leg when the car has followed it to here. */
  provenAtKm: z.number(),
  /** Progress when the claim arose. Getting on from there refutes the claim. */
  heldKm: z.number(),
});
type Claim = z.output<typeof claimSchema>;

export const progressSchema = z.object({
  km: z.number(),
  offRoute: z.boolean(),
  /** Driven since the car was last on its leg. */
  strayedKm: z.number(),
  claims: z.array(claimSchema),
});
type Progress = z.output<typeof progressSchema>;

const ON_ROUTE_M = 200;
/** Between fixes that follow each other, anything longer was a wrong position and not driving. */
export const LONGEST_DRIVEN_STEP_M = metresAt(TOP_SPEED_KMH, LONGEST_FREEZE_MS);

const SLACK_KM = 0.3;
const JITTER_KM = 0.05;
/** Road for each kilometre of straight line, at most: between two fixes, and across a gap. */
const WINDING = { step: 1.5, gap: 3 };
/** How far to follow another leg: one that the distance driven explains, and any other. */
const PROOF_KM = { explained: 0.6, unexplained: 2 };
/** Beyond this, the speeds on either side of a gap say little of what happened in it. */
const LONGEST_RECKONING_MS = 15 * MINUTE;

type Moving = Sighting & { speedKmh: number };

export function progressAt(km: number): Progress {
  return { km, offRoute: false, strayedKm: 0, claims: [] };
}

function cheapest<T>(items: readonly T[], cost: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>(
    (best, item) => (best && cost(best) <= cost(item) ? best : item),
    undefined,
  );
}

/** The pass that best continues from `km`, given that the car has moved `stepKm`. */
function continuation(
  passes: readonly Pass[],
  km: number,
  stepKm: number,
  reachKm: number,
): Pass | undefined {
  return cheapest(
    passes.filter((pass) => Math.abs(pass.km - km) <= reachKm),
    // Five metres along the route weigh as much as one beside it, because roads bend.
    (pass) => pass.offM + 200 * Math.abs(pass.km - km - stepKm),
  );
}

/** Moves progress to `here`. The phone does this for every fix, the server for every stored point. */
export function locate(
  roadbook: Roadbook,
  progress: Progress,
  previous: Moving | null,
  here: Moving,
): Progress {
  if (roadbook.lengthKm === 0) return progress;
  const stepMs = previous ? here.ts - previous.ts : 0;
  const gap = !previous || stepMs > LONGEST_STEP_MS;
  const straightM = metresBetween(
    previous ?? positionAtKm(roadbook.course.route, progress.km),
    here,
  );
  const leapt =
    previous !== null && straightM > LONGEST_DRIVEN_STEP_M + metresAt(TOP_SPEED_KMH, stepMs);
  const stepKm = leapt ? 0 : straightM / 1000;
  // A gap may hide a whole lap, or the turn of an out-and-back road.
  const reckoned = gap && previous && stepMs <= LONGEST_RECKONING_MS;
  const unseenKm = reckoned
    ? metresAt(Math.min(previous.speedKmh, here.speedKmh), stepMs) / 1000
    : 0;
  const reachKm =
    SLACK_KM + Math.max(stepKm * (gap ? WINDING.gap : WINDING.step), unseenKm * WINDING.step);

  const passes = roadbook.passesNear(here, ON_ROUTE_M);
  const onLeg = continuation(passes, progress.km, Math.max(stepKm, unseenKm), reachKm);
  const gettingOn = !gap && onLeg && onLeg.km >= progress.km && onLeg.offM <= JITTER_KM * 1000;
  if (gettingOn && progress.claims.length === 0) return progressAt(onLeg.km);

  // The car is leaving its leg, driving back along it, or was not seen for a while.
  const km = onLeg?.km ?? progress.km;
  const strayedKm = onLeg ? 0 : progress.strayedKm + stepKm;

  function claimFor(pass: Pass): Claim | [] {
    const nearest = cheapest(progress.claims, (claim) => Math.abs(claim.km - pass.km));
    const known =
      nearest && Math.abs(nearest.km - pass.km) <= reachKm && pass.km >= nearest.fromKm - JITTER_KM
        ? { ...nearest, km: pass.km }
        : undefined;
    if (gettingOn) return known ?? [];
    const skippedKm = pass.km - progress.km;
    const explained = skippedKm > 0 && skippedKm <= reachKm + strayedKm * WINDING.step;
    const joinedAtKm = known && km >= known.heldKm - JITTER_KM ? known.fromKm : pass.km;
    // Turning back on an out-and-back road must not be taken for the way home, so there the car
    // has to drive as far as it would skip.
    const provenAtKm = explained
      ? Math.min(pass.km + PROOF_KM.explained, roadbook.lengthKm - SLACK_KM)
      : joinedAtKm + Math.max(PROOF_KM.unexplained, onLeg ? skippedKm : 0);
    if (known && known.provenAtKm <= provenAtKm) return known;
    return { km: pass.km, fromKm: pass.km, provenAtKm, heldKm: km };
  }

  const claims = passes
    .filter((pass) => pass !== onLeg)
    .flatMap(claimFor)
    .filter((claim) => km <= claim.heldKm + JITTER_KM);
  const proven = cheapest(
    claims.filter(
      (claim) => claim.km >= claim.provenAtKm && (!onLeg || km < claim.heldKm - JITTER_KM),
    ),
    // On laps several legs are proven at once.
    (claim) => Math.abs(claim.fromKm - km),
  );
  return proven ? progressAt(proven.km) : { km, offRoute: !onLeg, strayedKm, claims };
}
