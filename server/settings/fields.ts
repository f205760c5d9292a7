import {z} from 'zod';

export const text = z.string().min(1);

export const port = z.coerce.number().int().min(0).max(65_535);

export const count = z.coerce.number().int().min(1);

export const spaceSeparated = <Item extends z.ZodType<unknown, string>>(
  item: Item,
  min = 0,
) =>
  z
    .string()
    .transform(list => list.split(/\s+/).filter(Boolean))
    .pipe(z.array(item).min(min) as z.ZodType<z.output<Item>[], string[]>);

export const json = <Shape extends z.ZodType>(shape: Shape) =>
  text
    .transform((source, context): unknown => {
      try {
        return JSON.parse(source);
      } catch {
        context.addIssue('must be JSON');
        return z.NEVER;
      }
    })
    .pipe(shape);

const LOOPBACK = ['127.0.0.1', '[::1]', 'localhost'];

/** An address that uses the encrypted form of its protocol, unless it never leaves the machine. */
export const encryptedUrl = (plain: string, encrypted: string) =>
  z.url({abort: true}).refine(address => {
    const {protocol, hostname} = new URL(address);
    return (
      protocol === `${encrypted}:` ||
      (protocol === `${plain}:` && LOOPBACK.includes(hostname))
    );
  }, `must start with ${encrypted}://, or ${plain}:// on loopback`);

export const httpsUrl = encryptedUrl('http', 'https');

export const secretKey = z
  .base64()
  .transform(key => Buffer.from(key, 'base64'))
  .refine(key => key.length === 32, 'must be 32 bytes in base64');

export const signingKey = z
  .string()
  .regex(
    /^whsec_[A-Za-z0-9+/]{32,}={0,2}$/,
    'must be whsec_ and 24 bytes or more in base64',
  );
