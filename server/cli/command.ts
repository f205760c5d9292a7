/** One subcommand of the operator CLI. */
export interface Command {
  /** Arguments and options, as shown in the usage text. */
  usage: string;
  summary: string;
  /** Prints its result to stdout and throws on failure. */
  run(args: string[]): Promise<void>;
}
