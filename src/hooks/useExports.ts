import { gpxParts } from "../domain/exports/gpx";
import { logCsv } from "../domain/exports/log-csv";
import { words } from "../i18n";
import { useEvent, useRally } from "./useRally";
import { useRuntime } from "./useRuntime";
import { useTimeline } from "./useTimeline";

export function useExports(): Record<"shareTrack" | "shareLog", () => Promise<void>> {
  const { device } = useRuntime();
  const { history } = useRally();
  const { timeline } = useTimeline();
  const { name, carNumber } = useEvent(({ event, participant }) => ({
    name: event.name,
    carNumber: participant.carNumber,
  }));
  return {
    async shareTrack() {
      await history.complete();
      const parts = gpxParts(`${name}, ${words.profile.car(carNumber)}`, history.points());
      await device.share({
        name: `car-${carNumber}-track.gpx`,
        mimeType: "application/gpx+xml",
        parts,
      });
    },
    shareLog: () =>
      device.share({
        name: `car-${carNumber}-log.csv`,
        mimeType: "text/csv",
        parts: [logCsv(timeline)],
      }),
  };
}
