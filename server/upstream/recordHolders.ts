import type {NewVehicle} from '../../domain/records/schemas';
import type {Partners} from '../settings/partners';
import {createPartnerClient} from './messages';
import {
  toMedicalInsurance,
  toProvidentFund,
  toSocialInsurance,
  toTrafficAuthority,
} from './recordMessages';
import {fetchAllPages} from './recordPages';

interface Person {
  fullName: string;
  idNumber: string;
}

/** Each `fetch…` resolves to a complete record, or to undefined if the holder replies `not_found`. */
export const connectRecordHolders = ({
  social_insurance: social,
  medical_insurance: medical,
  provident_fund: fund,
  traffic,
}: Partners) => {
  const socialClient = createPartnerClient(social, toSocialInsurance);
  const medicalClient = createPartnerClient(medical, toMedicalInsurance);
  const fundClient = createPartnerClient(fund, toProvidentFund);
  const trafficClient = createPartnerClient(traffic, toTrafficAuthority);

  return {
    async fetchContributions(person: Person) {
      const reply = await fetchAllPages(social.id, range =>
        socialClient.queryContributions({...person, ...range}),
      );
      return reply?.items;
    },

    async fetchMedicalAccount(person: Person) {
      const reply = await fetchAllPages(medical.id, range =>
        medicalClient.querySpending({...person, ...range}),
      );
      return reply && {balanceFen: reply.balance, items: reply.items};
    },

    async fetchSpendDetail(person: Person, spendId: string) {
      const reply = await fetchAllPages(medical.id, range =>
        medicalClient.querySpendDetail({...person, spendId, ...range}),
      );
      return (
        reply && {
          items: reply.items,
          insurerPaidFen: reply.insurerPaid,
          accountPaidFen: reply.accountPaid,
          selfPaidFen: reply.selfPaid,
        }
      );
    },

    async fetchFund(person: Person) {
      const reply = await fetchAllPages(fund.id, range =>
        fundClient.queryFund({...person, ...range}),
      );
      return reply && {balanceFen: reply.balance, items: reply.items};
    },

    async matchVehicle({plate, vinLast6}: NewVehicle) {
      const reply = await trafficClient.matchVehicle({plate, vinLast6});
      return reply.matches;
    },

    async fetchViolations({plate, vinLast6}: NewVehicle) {
      const reply = await fetchAllPages(traffic.id, range =>
        trafficClient.queryViolations({plate, vinLast6, ...range}),
      );
      return reply?.items;
    },
  };
};
