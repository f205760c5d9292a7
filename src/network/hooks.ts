import {nanoid} from '@reduxjs/toolkit';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryKey,
  type UseMutationOptions,
} from '@tanstack/react-query';
import {useRef} from 'react';
import type {Page} from '../../domain/endpoint';
import {createRequiredContext} from '../shared/utils/createRequiredContext';
import type {Api, RequestOptions} from './api';

export const [ApiContext, useApi] = createRequiredContext<Api>('api');

/** A change that keeps one Idempotency-Key until it succeeds, so a retry after a lost reply happens once. */
export const useIdempotentMutation = <Input, Reply>(
  send: (input: Input, options: RequestOptions) => Promise<Reply>,
  options?: UseMutationOptions<Reply, Error, Input>,
) => {
  const key = useRef(nanoid());
  return useMutation({
    ...options,
    mutationFn: async (input: Input) => {
      const reply = await send(input, {idempotencyKey: key.current});
      key.current = nanoid();
      return reply;
    },
  });
};

export const getItems = <Item>({items}: Page<Item>): Item[] => items;

const allItems = <Item>({pages}: InfiniteData<Page<Item>>) =>
  pages.flatMap(getItems);

/** A list that the server gives a page at a time. `QueryList` asks for the next. */
export const usePaginatedQuery = <Item>(
  queryKey: QueryKey,
  read: (cursor?: string) => Promise<Page<Item>>,
) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => read(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: allItems<Item>,
  });
