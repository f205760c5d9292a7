import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {z} from 'zod';
import {handedContext} from '../../src/shared/utils/handedContext';
import type {Office, OfficeCall} from '../office/call';

const [OfficeContext, useOffice] = handedContext<Office>('office');
export {OfficeContext};

/** What a back-office call answers, kept current. */
export const useOfficeValue = <Input extends z.ZodType, Reply>(
  call: OfficeCall<Input, Reply>,
  input: z.input<Input>,
) => {
  const office = useOffice();
  return useQuery({
    queryKey: [call.path, input],
    queryFn: async () => structuredClone(await office(call, input)),
    refetchInterval: 1000,
  }).data;
};

export const useOfficeAction = <Input extends z.ZodType, Reply>(call: OfficeCall<Input, Reply>) => {
  const office = useOffice();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: z.input<Input>) => office(call, input),
    onSettled: () => queries.invalidateQueries(),
  }).mutate;
};
