import {requireFound} from '../../domain/errors';
import type {
  ApplicationRecord,
  AttachmentRecord,
} from '../../domain/matters/applicationRecord';
import type {MatterDefinition} from '../../domain/matters/matterSchemas';
import type {Db} from '../db/connect';
import type {Services} from '../services';

export interface ApplicationRow {
  id: string;
  sequence: number;
  user_id: string;
  answers_encrypted: Buffer;
  timeline_encrypted: Buffer;
  applicant_encrypted: Buffer | null;
  delivered_round: number;
  fee_report_pending: boolean;
  payment_id: string | null;
  updated_at: Date;
  matter: MatterDefinition;
  payment_state: ApplicationRecord['paymentState'] | null;
  attachments: Omit<AttachmentRecord, 'fileUrl'>[];
}

/** Without `user_id` the filter matches any resident's application. */
interface ApplicationFilter {
  id: string;
  user_id?: string;
}

// A draft follows the published version of its matter. A submitted application keeps its own.
const RECORD_COLUMNS = `
  applications.*,
  coalesce(
    (select definition from matter_versions
      where applications.status = 'draft'
        and matter_id = applications.matter_id and position is not null),
    (select definition from matter_versions where id = applications.matter_version_id)
  ) as matter,
  (select case when refund_pending then 'refund_pending' else status end from payments
    where id = applications.payment_id and paid_at is not null) as payment_state,
  (select coalesce(json_agg(json_build_object(
      'id', id, 'materialId', material_id, 'sizeBytes', size_bytes, 'submitted', submitted
    ) order by sequence), '[]')
    from attachments where application_id = applications.id) as attachments`;

/** Reads applications from the database as decrypted `ApplicationRecord`s. */
export const createApplicationRepository = ({vault, settings}: Services) => {
  const queryRows = (db: Db) =>
    db('applications').select<ApplicationRow[]>(db.raw(RECORD_COLUMNS));

  const toRecord = (row: ApplicationRow): ApplicationRecord => ({
    id: row.id,
    sequence: row.sequence,
    userId: row.user_id,
    matter: row.matter,
    answers: JSON.parse(vault.decrypt(row.answers_encrypted)),
    timeline: JSON.parse(vault.decrypt(row.timeline_encrypted)),
    attachments: row.attachments.map(attachment => ({
      ...attachment,
      fileUrl: `${settings.publicUrl}/applications/${row.id}/attachments/${attachment.id}`,
    })),
    paymentId: row.payment_id ?? undefined,
    paymentState: row.payment_state ?? undefined,
    updatedAt: row.updated_at,
  });

  const getRecord = async (db: Db, filter: ApplicationFilter) => {
    const [row] = await queryRows(db).where(filter);
    return toRecord(requireFound(row));
  };

  return {
    queryRows,
    toRecord,
    getRecord,

    /** Locks in a separate statement, so that the subqueries see what the previous lock holder committed. */
    async lockRecord(trx: Db, filter: ApplicationFilter) {
      await trx('applications').where(filter).forNoKeyUpdate().select('id');
      return getRecord(trx, filter);
    },

    encryptJson: (value: object) => vault.encrypt(JSON.stringify(value)),
  };
};

export type ApplicationRepository = ReturnType<
  typeof createApplicationRepository
>;
