import type {Command} from '../cli/command';

export const busCommands: Record<string, Command> = {};
