import {homeCalls} from '../../domain/home/calls';
import {inLanguage} from '../../domain/language';
import type {Shared} from '../core';

export const mountHome = ({api, search, settings}: Shared) => {
  const {region, webOrigins} = settings;

  api.serve(homeCalls.region, async (_, {language}) => ({
    ...region,
    name: inLanguage(region.name, language),
    operator: inLanguage(region.operator, language),
    serviceCounter: inLanguage(region.serviceCounter, language),
    webOrigins,
  }));

  api.serve(
    homeCalls.search,
    async ({q}, {resident, language}) => ({
      items: await search.find(q, resident?.access ?? 'guest', language),
    }),
    {knowsGuests: true},
  );
};
