/** Something the user can put right. It is printed as it is, with no stack trace. */
export class InputError extends Error {
  override readonly name = "InputError";
}

export function causeOf(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).split("\n")[0] ?? "";
}

/** Gathers what is wrong with the input, so that it can all be fixed in one go. */
export class Problems {
  private readonly errors: string[] = [];
  readonly warnings: string[] = [];

  error(where: string, cause: string): void {
    this.errors.push(`${where}: ${cause}`);
  }

  warn(sentence: string): void {
    this.warnings.push(sentence);
  }

  /** Runs one part of the reading. If it gives up, the other parts still get their turn. */
  async attempt<T>(read: () => T | Promise<T>): Promise<T | undefined> {
    try {
      return await read();
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.errors.push(error.message);
      return undefined;
    }
  }

  get any(): boolean {
    return this.errors.length > 0;
  }

  toError(): InputError {
    return new InputError([...new Set(this.errors)].join("\n"));
  }
}
