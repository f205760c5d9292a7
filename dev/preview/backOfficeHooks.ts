import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {z} from 'zod';
import {createRequiredContext} from '../../src/shared/utils/createRequiredContext';
import type {
  BackOfficeClient,
  BackOfficeEndpoint,
} from '../backOffice/endpoint';

const [BackOfficeContext, useBackOffice] =
  createRequiredContext<BackOfficeClient>('office');
export {BackOfficeContext};

/** What a back-office call answers, kept current. */
export const useBackOfficeQuery = <Input extends z.ZodType, Reply>(
  endpoint: BackOfficeEndpoint<Input, Reply>,
  input: z.input<Input>,
) => {
  const callBackOffice = useBackOffice();
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: async () => structuredClone(await callBackOffice(endpoint, input)),
    refetchInterval: 1000,
  }).data;
};

export const useBackOfficeMutation = <Input extends z.ZodType, Reply>(
  endpoint: BackOfficeEndpoint<Input, Reply>,
) => {
  const callBackOffice = useBackOffice();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: z.input<Input>) => callBackOffice(endpoint, input),
    onSettled: () => queries.invalidateQueries(),
  }).mutate;
};
