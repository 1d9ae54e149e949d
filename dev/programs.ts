import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

type Environment = Record<string, string>;

/** Runs a program to its end and returns what it printed. */
export async function runProgram(
  program: string,
  args: string[],
  env: Environment = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

export interface Service {
  stop: () => Promise<void>;
}

interface Launch {
  cwd?: string;
  env: Environment;
  /** What the program prints once it can be used. */
  ready: RegExp;
  onLine: (line: string) => void;
}

const running = new Set<Service>();

async function stopServices(): Promise<void> {
  await Promise.all([...running].map(({ stop }) => stop()));
}

/** Starts a long-running program, which ends with this process at the latest. */
export async function startService(
  program: string,
  args: string[],
  { cwd, env, ready, onLine }: Launch,
): Promise<Service> {
  // In a group of its own it gets one signal, from here. A second would cut its own clean-up short.
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "exit");

  function interrupt(): void {
    process.off("exit", interrupt);
    if (
      running.delete(service) &&
      child.pid &&
      child.exitCode === null &&
      child.signalCode === null
    )
      process.kill(-child.pid, "SIGINT");
  }

  const service: Service = {
    async stop() {
      interrupt();
      await exited;
    },
  };
  running.add(service);
  process.on("exit", interrupt);

  const latest: string[] = [];
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        onLine(line);
        if (latest.push(line) > 10) latest.shift();
        if (ready.test(line)) resolve(service);
      });
    }
    exited.then(() => reject(new Error(`${program} did not start:\n${latest.join("\n")}`)), reject);
  });
}

/** Runs a command's work. However that ends, Ctrl-C included, everything it started is stopped. */
export function supervise(work: () => Promise<void>): void {
  let quitting: Promise<never> | undefined;
  const quit = (code: number): void =>
    void (quitting ??= stopServices().then(() => process.exit(code)));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => quit(0));
  work().then(
    () => quit(0),
    (error: unknown) => {
      if (!quitting) console.error(error instanceof Error ? error.message : error);
      quit(1);
    },
  );
}
