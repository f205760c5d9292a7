import {busCommands} from '../buses/commands';
import {paymentCommands} from '../payments/commands';

const COMMANDS = new Map(Object.entries({...busCommands, ...paymentCommands}));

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
  console.error(error.message);
  process.exitCode = 1;
});
