export const account = {
  name: "Longwatt",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  tryAgain: "Try again",
  signOut: "Sign out",

  failures: {
    wrongLogin: "Wrong email or password",
    noConnection: "No connection",
    tooManyTries: "Too many attempts. Wait a few minutes, or reset your password.",
    disabled: "This account is disabled. Ask your organiser.",
    notReady: "Your entry is still being set up. Try again in a moment.",
    malformed: (detail: string) => `The event has a mistake that the organiser must fix. ${detail}`,
    unexpected: (code: string) => `Something went wrong (${code}). Try again.`,
    errand: "That did not work. Try again.",
  },

  signIn: {
    tagline: "Your co-driver for the long run",
    title: "Sign in",
    hint: "Use the account that your organiser made for you.",
    againTitle: "Sign in again",
    againHint: "Everything is safe on this phone, and uploads as soon as you are signed in.",
    email: "Email",
    password: "Password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    emailNeeded: "Enter your email address",
    passwordNeeded: "Enter your password",
    forgot: "Forgot password",
    checkMail: "Check your email",
    resetSent: (email: string) =>
      `If ${email} has an account, a link to set a new password is on its way.`,
    otherAccount: "Use another account",
  },

  gate: {
    loading: "Loading your event",
    loadingBody: "The course downloads once, so that it works without signal.",
    failed: "Your event could not be loaded",
    notRegistered: "Not registered for an event",
    notRegisteredBody: (email: string) => `Ask your organiser to add ${email} to the entry list.`,
    checkAgain: "Check again",
    newerFormat: "Update Longwatt",
    newerFormatBody:
      "A newer version saved the data on this phone. It is untouched, and opens once you update.",
    crashed: "This screen stopped working",
    crashedBody: "Your data is safe, and an active trip is still being recorded.",
    alreadyDeleted: {
      title: "Cannot sign in any more?",
      body: "Then the request has gone through, and only this phone's copy is left.",
    },
    wipe: "Wipe this phone",
    deletionQueued: "Deletion requested",
    deletionQueuedBody:
      "Tracking has stopped. The request goes out as soon as there is signal, and then this phone is wiped.",
  },

  profile: {
    title: "Profile",
    car: (carNumber: number) => `Car ${carNumber}`,
    appearance: "Appearance",
    appearances: { system: "Auto", dark: "Dark", light: "Light" },
    settings: "Settings",
    spoken: "Spoken alerts",
    spokenHint: "The notification always sounds",
    data: "Your data",
    privacy: "What is collected",
    account: "Account",
    retire: "Retire from the event",
    blocked: {
      tripActive: "Not while your trip is active",
      unsynced: "Not until everything is uploaded",
    },
    deletion: "Request data deletion",
    requested: "Requested",
    deletionStates: {
      none: undefined,
      queued: "The request goes out as soon as there is signal",
      received: "Your data is being deleted, and this phone is wiped",
    },
    version: (version: string) => `Longwatt ${version}`,
  },

  retire: {
    title: "Retire from the event?",
    body: "Tracking stops and you are listed as DNF. Only the organiser can bring you back.",
    confirm: "Retire",
  },

  deletion: {
    title: "Delete all your data?",
    body: "Your login, tracks, logs and results in every event are deleted for good. An active trip ends and is deleted too.",
    keepCopy: "Keep a copy first",
    confirm: "Delete my data",
  },

  privacy: [
    {
      title: "What is collected",
      body: "Your position, speed and their accuracy, what you enter in the trip log, and when speed alerts sounded. The organiser entered your name, email address, car number and vehicle.",
    },
    {
      title: "When",
      body: "Location is collected only from Start trip until you finish or retire, also with the screen off or the app closed. It is used only for this event: progress, standings and penalties.",
    },
    {
      title: "Who sees it",
      body: "You and the organiser. Other drivers see your line on the leaderboard, and never your position or your log.",
    },
    {
      title: "Where it goes",
      body: "It travels encrypted to the organiser's database, hosted by Google Firebase, and is not shared with third parties. The map comes from Google Maps, which learns which area is shown and collects its own usage and device data.",
    },
    {
      title: "Deleting it",
      body: "Request data deletion in Profile removes everything, your login included. Signing out wipes this phone.",
    },
  ],
};
