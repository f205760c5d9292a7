// The part of the untyped `smpp` package that the adapter uses.
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';

  export type Command = 'bind_transmitter' | 'submit_sm' | 'unbind';

  export type Session = EventEmitter & {destroy(): void} & Record<
      Command,
      (fields: object, onReply: (pdu: {command_status: number}) => void) => void
    >;

  export function connect(options: {
    url: string;
    rejectUnauthorized: boolean;
  }): Session;
}
