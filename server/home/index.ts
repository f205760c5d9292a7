import {homeEndpoints} from '../../domain/home/endpoints';
import {localizeText} from '../../domain/language';
import type {Services} from '../services';

export const mountHome = ({api, log, search, settings}: Services) => {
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
    async ({q}, {resident, language}) => {
      const access = resident?.access ?? 'guest';
      const {hits, errors} = await search.findHits(q, access, language);
      errors.forEach(error => log.warn({error}, 'search source failed'));
      return {items: hits, partial: errors.length > 0};
    },
    {optionalAuth: true},
  );
};
