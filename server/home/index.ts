import {homeEndpoints} from '../../domain/home/endpoints';
import {localizeText} from '../../domain/language';
import type {Services} from '../services';

export const mountHome = ({api, search, settings}: Services) => {
  const {region, webOrigins} = settings;

  api.addRoute(homeEndpoints.getRegion, async (_, {language}) => ({
    ...region,
    name: localizeText(region.name, language),
    operator: localizeText(region.operator, language),
    serviceCounter: localizeText(region.serviceCounter, language),
    webOrigins,
  }));

  api.addRoute(
    homeEndpoints.search,
    async ({q}, {resident, language}) => ({
      items: await search.find(q, resident?.access ?? 'guest', language),
    }),
    {optionalAuth: true},
  );
};
