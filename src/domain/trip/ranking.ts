import type { LeaderboardRow, ParticipantStatus } from "../records/participant";
import { round } from "../units";

const TIER: Record<ParticipantStatus, number> = { finished: 0, started: 0, dnf: 1, registered: 2 };

function rankingKeys(row: LeaderboardRow): number[] {
  const finished = row.status === "finished";
  return [
    TIER[row.status],
    -round(row.kmDone, 1),
    finished ? 0 : 1,
    finished ? row.missedCheckpoints : 0,
    row.penaltyPoints,
    finished ? (row.elapsedS ?? 0) : 0,
    row.carNumber,
  ];
}

/** The rows from first to last. */
export function inRankOrder<Row extends LeaderboardRow>(rows: readonly Row[]): Row[] {
  return rows
    .map((row) => ({ row, keys: rankingKeys(row) }))
    .sort((a, b) => a.keys.reduce((order, key, index) => order || key - (b.keys[index] ?? 0), 0))
    .map(({ row }) => row);
}
