import {z} from 'zod';

/** One control of the back office, which the stand-in servers and the in-memory Api both offer. */
export interface OfficeCall<Input extends z.ZodType = z.ZodType, Reply = unknown> {
  method: 'get' | 'post';
  path: string;
  input: Input;
  reply?: Reply;
}

export const officeCall =
  <Reply = void>(method: OfficeCall['method'], path: string) =>
  <Shape extends z.ZodRawShape>(shape: Shape): OfficeCall<z.ZodObject<Shape>, Reply> => ({
    method,
    path,
    input: z.object(shape),
  });

export type Office = <Input extends z.ZodType, Reply>(
  call: OfficeCall<Input, Reply>,
  input: z.input<Input>,
) => Promise<Reply>;

export type ServeOffice = <Input extends z.ZodType, Reply>(
  call: OfficeCall<Input, Reply>,
  handle: (input: z.output<Input>) => NoInfer<Reply> | Promise<NoInfer<Reply>>,
) => void;

export const officeAt =
  (baseUrl: string): Office =>
  async ({method, path}, input) => {
    const values = input as Record<string, string>;
    const url = baseUrl + path.replace(/:(\w+)/g, (_, name) => values[name] ?? '');
    const response = await (method === 'get'
      ? fetch(`${url}?${new URLSearchParams(values)}`)
      : fetch(url, {
          method,
          headers: {'content-type': 'application/json', 'accept-language': 'en'},
          body: JSON.stringify(input),
        }));
    const reply = await response.json();
    if (!response.ok) {
      throw new Error(`${path}: ${reply.reason}`);
    }
    return reply;
  };
