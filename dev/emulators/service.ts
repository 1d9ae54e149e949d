import { execa } from "execa";

export interface Service {
  stop(): Promise<void>;
}

interface Launch {
  cwd: string;
  env: Record<string, string>;
  /** What the program prints once it can be used. */
  ready: RegExp;
  onLine?: (line: string) => void;
}

/** Starts a long-running program, which ends with this process at the latest. */
export async function startService(
  program: string,
  args: string[],
  { ready, onLine, ...options }: Launch,
): Promise<Service> {
  // In a group of its own it gets one signal, from here, and its children go with it.
  const child = execa(program, args, {
    ...options,
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: "ignore",
  });
  const kill = (): void => {
    if (child.pid && child.exitCode === null && child.signalCode === null)
      process.kill(-child.pid, "SIGINT");
  };
  process.once("exit", kill);

  const latest: string[] = [];
  await new Promise<void>((resolve, reject) => {
    void (async () => {
      for await (const line of child.iterable({ from: "all" })) {
        onLine?.(line);
        if (latest.push(line) > 10) latest.shift();
        if (ready.test(line)) resolve();
      }
      reject(new Error(`${program} did not start:\n${latest.join("\n")}`));
    })();
  });

  return {
    async stop() {
      process.off("exit", kill);
      kill();
      await child;
    },
  };
}
