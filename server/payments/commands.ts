import type {Command} from '../cli/command';

export const paymentCommands: Record<string, Command> = {};
