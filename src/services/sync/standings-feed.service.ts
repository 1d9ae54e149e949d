import { z } from "zod";

import type { Unsubscribe } from "../../device/device";
import { leaderboardRowSchema, UNRANKED } from "../../domain/records/participant";
import { penaltySchema } from "../../domain/records/penalty";
import { openCell } from "../../storage/cell";
import type { RallyContext } from "../context";
import type { Subscriptions } from "./subscriptions";

/** Follows the server's verdicts, and keeps the latest for when there is no signal. */
export interface StandingsFeed {
  /** Reads the saved penalties and board. Only screens need them, so a start without any skips this. */
  loadSaved: () => void;
  /** Every row's every change is a billed read, so the whole board is followed only while it shows. */
  watchBoard: () => Unsubscribe;
  /** Saves the board if it has changed. A busy one changes many times a second. */
  saveBoard: () => void;
}

const boardSchema = z.object({ rows: z.array(leaderboardRowSchema), takenAt: z.number() });

export function followStandings(
  context: RallyContext,
  subscriptions: Subscriptions,
): StandingsFeed {
  const { api, vault, device, event, log, standings, tripId } = context;
  const ownRow = openCell(vault, "row", leaderboardRowSchema.nullable(), null, ["recorder"]);
  let boardUnsaved = false;
  standings.setState({ ownRow: ownRow.get() });

  subscriptions.add(api.feeds.row(tripId), (row) => {
    ownRow.set(row);
    standings.setState({ ownRow: row });
  });
  subscriptions.add(api.feeds.penalties(tripId), (penalties) => {
    vault.write("records", "penalties", JSON.stringify(penalties));
    log.setState({ penalties });
  });

  return {
    loadSaved() {
      log.setState({ penalties: vault.read("records", "penalties", z.array(penaltySchema)) ?? [] });
      if (!boardUnsaved)
        standings.setState({ board: vault.read("records", "board", boardSchema) ?? null });
    },

    watchBoard() {
      standings.setState({ connection: "connecting" });
      return subscriptions.add(
        api.feeds.board(event.getState().event.id),
        (rows) => {
          boardUnsaved = true;
          standings.setState({
            connection: "live",
            board: { rows: rows.filter(({ rank }) => rank !== UNRANKED), takenAt: device.now() },
          });
        },
        () => standings.setState({ connection: "lost" }),
      );
    },

    saveBoard() {
      if (boardUnsaved) vault.write("records", "board", JSON.stringify(standings.getState().board));
      boardUnsaved = false;
    },
  };
}
