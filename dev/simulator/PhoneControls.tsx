import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { LocationAccess } from "../../src/device/device";
import { MINUTE } from "../../src/domain/units";
import type { Simulator } from "./simulator";

const SWITCHES = [
  ["signal", "Signal"],
  ["charging", "Charger"],
  ["foreground", "Screen on"],
  ["saving", "Battery saver"],
] as const;

const ACCESS: [LocationAccess, string][] = [
  ["granted", "Always, precise"],
  ["denied", "Not asked yet"],
  ["foregroundOnly", "While in use"],
  ["blocked", "Denied for good"],
  ["approximate", "Approximate"],
  ["servicesOff", "Switched off"],
];

export function PhoneControls({ handset }: Pick<Simulator, "handset">): ReactNode {
  const state = useStore(handset);
  return (
    <section>
      <h2>Phone</h2>
      <div>
        {SWITCHES.map(([key, label]) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) => handset.setState({ [key]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <label>
        Permission
        <select
          value={state.access}
          onChange={({ target }) => handset.setState({ access: ACCESS[target.selectedIndex]?.[0] })}
        >
          {ACCESS.map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <div>
        Clock
        {[-10, 1, 10, 60].map((minutes) => (
          <button
            key={minutes}
            onClick={() => handset.setState({ now: state.now + minutes * MINUTE })}
          >
            {minutes > 0 ? `+${minutes}` : minutes} min
          </button>
        ))}
      </div>
      <button onClick={() => location.reload()}>Restart the app</button>
    </section>
  );
}
