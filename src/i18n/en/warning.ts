import type { SpeedAlert } from "../../domain/drive/alerts";
import { figures } from "../figures";

const permissionOff = {
  title: "Your trip is not being recorded",
  body: "Allow location “Always” to carry on.",
};

export const warning = {
  notices: {
    speed(alert: SpeedAlert): string {
      switch (alert.kind) {
        case "approaching":
          return `Approaching ${alert.limitKmh} km/h zone limit`;
        case "over":
          return `Over the ${alert.limitKmh} km/h limit`;
        case "ahead":
          return `${alert.limitKmh} km/h zone in ${Math.max(1, Math.round(alert.distanceM / 50)) * 50} metres`;
      }
    },
    /** A voice would spell the unit out, which takes longer than the rest. */
    spoken: (title: string) => title.replace(" km/h", ""),
    soundTest: { title: "This is how a speed alert sounds" },
    checkpoint: { title: "Checkpoint recorded", body: "Enter your battery while you are stopped." },
    watchdog: {
      title: "No position for 5 minutes",
      body: "When you have stopped, open Longwatt to resume recording.",
    },
    unplugged: {
      title: "Phone is not charging",
      body: "On battery, the system may cut recording short.",
    },
    diskFull: {
      title: "Phone storage is full",
      body: "Recording and uploading go on, but closing the app would lose what is not uploaded. Free some space.",
    },
    loginLost: {
      title: "You have been signed out",
      body: "Nothing is lost. Sign in when stopped to resume uploads.",
    },
    recording: {
      title: "Recording your trip",
      body: "Longwatt follows your position until you finish.",
    },
    channels: { alert: "Speed alerts and checkpoints", warning: "Recording problems" },
  },

  tracking: {
    denied: permissionOff,
    blocked: permissionOff,
    foregroundOnly: {
      title: "Recording stops with the screen off",
      body: "Allow location “Always” to carry on.",
    },
    approximate: {
      title: "Your trip is not being recorded",
      body: "Turn on precise location to carry on.",
    },
    servicesOff: {
      title: "Your trip is not being recorded",
      body: "Location is switched off on this phone.",
    },
    beforeStart: "Fix location before you start",
    noFix: {
      title: "No usable position",
      body: "Recording resumes by itself once the phone can see the sky.",
    },
    silenced: { title: "Speed alerts cannot sound", body: "Notifications are off for Longwatt." },
    allowNotices: "Allow notifications",
    damaged: { title: "A saved record could not be read", body: "Everything else is intact." },
    malformed: "An update from the organiser could not be read",
  },

  uploads: {
    title: "Uploads",
    offline: "Offline",
    stalled: "Waiting to upload",
    catchingUp: "Uploading",
    pending(entries: number, points: number): string {
      const parts = [
        entries > 0 && figures.count(entries, "entry", "entries"),
        points > 0 && figures.count(points, "track point"),
      ];
      return parts.some(Boolean)
        ? `${parts.filter(Boolean).join(" and ")} pending`
        : "Nothing pending";
    },
    failed: (count: number) => `${figures.count(count, "item")} failed`,
    safe: "Everything is saved on this phone, and uploads by itself when there is signal.",
    refused: "Refused by the server",
    kinds: {
      checklist: "Checklist",
      trip: "Trip",
      stage: "Stage",
      charge: "Charge",
      break: "Break",
      gap: "Gap in the track",
      deletion: "Deletion request",
    },
    points: (count: number) => figures.count(count, "track point"),
    retry: "Retry",
    discardQuestion: "Discard it for good?",
    discardTripQuestion: "Discard the trip with its whole track and log?",
  },
};
