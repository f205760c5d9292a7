import {busCommands} from '../buses/commands';
import {paymentCommands} from '../payments/commands';
import {jobCommands} from './jobCommands';
import {keyCommands} from './keyCommands';

const COMMANDS = new Map(
  Object.entries({
    ...jobCommands,
    ...keyCommands,
    ...busCommands,
    ...paymentCommands,
  }),
);

const formatUsage = () =>
  [
    'Commands:',
    ...[...COMMANDS].map(
      ([name, {usage, summary}]) => `  ${name} ${usage}\n      ${summary}`,
    ),
  ].join('\n');

const main = async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(formatUsage());
  }
  await command.run(args);
};

main().catch((error: Error) => {
  // A failed connection to several addresses is an AggregateError without a message.
  console.error(error.message || error);
  process.exitCode = 1;
});
