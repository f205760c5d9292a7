import {z} from 'zod';

export const busSettings = z.object({});

export type BusSettings = z.output<typeof busSettings>;
