// The part of the untyped `smpp` package that the adapter uses.
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';

  export type Command = 'bind_transmitter' | 'submit_sm' | 'unbind';

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  export type Session = EventEmitter & {
    send(pdu: Pdu): boolean;
    destroy(): void;
  } & Record<Command, (fields: object, onResponse: (pdu: Pdu) => void) => void>;

  export function connect(options: {
    url: string;
    rejectUnauthorized: boolean;
  }): Session;
}
