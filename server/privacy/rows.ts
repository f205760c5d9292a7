import type {Language, LocalizedText} from '../../domain/language';
import type {
  AccessKind,
  AccessLogEntry,
  Consent,
  ConsentKind,
} from '../../domain/privacy/schemas';
import type {Db} from '../db/connect';

interface ConsentRow {
  sequence: number;
  user_id: string;
  kind: ConsentKind;
  given_at: Date;
  withdrawn_at: Date | null;
}

export interface AccessLogRow {
  sequence: number;
  user_id: string;
  kind: AccessKind;
  description: LocalizedText;
  at: Date;
}

export const queryConsents = (db: Db) => db<ConsentRow>('consents');

export const queryAccessLog = (db: Db) => db<AccessLogRow>('access_log');

export const toConsent = (row: ConsentRow): Consent => ({
  kind: row.kind,
  givenAt: row.given_at.toISOString(),
  withdrawnAt: row.withdrawn_at?.toISOString(),
});

export const toAccessLogEntry = (
  row: AccessLogRow,
  language: Language,
): AccessLogEntry => ({
  id: String(row.sequence),
  kind: row.kind,
  description: row.description[language],
  at: row.at.toISOString(),
});

/** One record per kind: the latest active one, or else the one withdrawn last. */
export const listLatestConsents = async (db: Db, userId: string) => {
  const rows: ConsentRow[] = await queryConsents(db)
    .distinctOn('kind')
    .select('*')
    .where({user_id: userId})
    .orderByRaw('kind, withdrawn_at desc nulls first, sequence desc');
  return rows.map(toConsent);
};
