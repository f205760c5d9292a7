import {AppError} from '../../domain/errors';
import {createCatalogue, type Catalogue} from '../../domain/matters/catalogue';
import {matterEndpoints as endpoints} from '../../domain/matters/endpoints';
import {localizeMatter} from '../../domain/matters/localization';
import type {MatterDefinition} from '../../domain/matters/matterSchemas';
import type {Db} from '../db/connect';
import {deriveUuid, prepareStatement} from '../db/statements';
import type {Services} from '../services';
import {fromPortal, type CatalogueFeed} from '../upstream/portal';

export interface MatterVersion {
  id: string;
  definition: MatterDefinition;
}

const selectRevision = prepareStatement<{revision: number}, object>(
  'select revision from catalogue_revision',
);

const upsertVersions = prepareStatement<never, {versions: string}>(`
  insert into matter_versions
  select * from jsonb_populate_recordset(cast(null as matter_versions), :versions)
  on conflict (id) do update set position = excluded.position`);

const queryPublishedVersions = (db: Db) =>
  db('matter_versions').whereNotNull('position');

export const findPublishedVersion = (
  db: Db,
  matterId: string,
): Promise<MatterVersion | undefined> =>
  queryPublishedVersions(db)
    .where({matter_id: matterId})
    .first('id', 'definition');

/** For an existing application, whose matter the portal may have unpublished since. */
export const requirePublishedVersion = async (db: Db, matterId: string) => {
  const version = await findPublishedVersion(db, matterId);
  if (!version) {
    throw new AppError(409, 'matter_unavailable', {
      en: 'The office no longer takes applications for this service.',
      zh: '该事项已停止受理。',
    });
  }
  return version;
};

const storeFeed = (db: Db, {revision, matters}: CatalogueFeed) => {
  const versions = matters.map((definition, position) => ({
    id: deriveUuid(JSON.stringify(definition)),
    matter_id: definition.id,
    position,
    definition,
  }));
  return db.transaction(async trx => {
    const isNewer = await trx('catalogue_revision')
      .where('revision', '<', revision)
      .update({revision});
    if (isNewer) {
      await queryPublishedVersions(trx).update({position: null});
      await upsertVersions(trx, {versions: JSON.stringify(versions)});
    }
  });
};

/** Serves the catalogue from memory, and returns the function that loads it. */
export const mountCatalogue = ({api, db, search, upstream}: Services) => {
  let cache: {revision?: number; catalogue: Promise<Catalogue>} | undefined;

  const readCatalogue = async () => {
    try {
      return createCatalogue(
        await queryPublishedVersions(db)
          .orderBy('position')
          .pluck('definition'),
      );
    } catch (error) {
      cache = undefined;
      throw error;
    }
  };

  // The revision is read on every call, because another process may have stored a feed.
  const loadCatalogue = async () => {
    const [row] = await selectRevision(db, {});
    if (!cache || cache.revision !== row?.revision) {
      cache = {revision: row?.revision, catalogue: readCatalogue()};
    }
    return cache.catalogue;
  };

  upstream.webhooks.on(
    upstream.partners.portal,
    fromPortal.publishCatalogue,
    async feed => {
      await storeFeed(db, feed);
      // Builds the search index now, so that no resident waits for it in this process.
      await loadCatalogue();
      return {};
    },
  );

  api.addRoute(endpoints.listMatters, async (request, {language}) =>
    (await loadCatalogue()).getPage(request, language),
  );

  api.addRoute(endpoints.getMatter, async ({id}, {language}) =>
    localizeMatter((await loadCatalogue()).getMatter(id), language),
  );

  search.addSource('guest', async (query, language) =>
    (await loadCatalogue()).findSearchHits(query, language),
  );

  return loadCatalogue;
};
