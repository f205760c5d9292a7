import {getBirthDate} from '../../domain/account/idNumber';
import type {LocalizedText} from '../../domain/language';
import {fromMonthIndex, toMonthIndex} from '../../domain/records/months';
import type {
  HolderAccount,
  HolderContribution,
  HolderFundAccount,
} from '../../domain/records/responses';
import {insuranceKind} from '../../domain/records/schemas';
import type {LocalDate} from '../../domain/time';
import {createSeededRandom} from '../samples/random';

const EMPLOYERS = [
  {zh: '清河软件有限公司', en: 'Qinghe Software Co.'},
  {zh: '湖滨贸易有限公司', en: 'Lakeside Trading Co.'},
  {zh: '老港物流集团', en: 'Old Harbour Logistics'},
  {zh: '清河第二纺织厂', en: 'Qinghe No. 2 Textile Mill'},
  {zh: '运河建筑设计院', en: 'Canal Design Institute'},
  {zh: '东站百货有限公司', en: 'East Station Stores'},
  {zh: '青山精密机械有限公司', en: 'Green Hill Machinery'},
];

const CONTRIBUTION_RATES = {
  pension: 0.08,
  medical: 0.02,
  unemployment: 0.005,
  injury: 0.002,
  maternity: 0.006,
};
const FUND_RATE = 0.2;
const EARLIEST_MONTH_INDEX = toMonthIndex('1992-07');

const TOP_UP_NOTE = {zh: '基数调整补差', en: 'Top-up after a pay review'};
const REFUND_NOTE = {zh: '多缴退费', en: 'Overpayment returned'};

export interface SampleJob {
  employer: LocalizedText;
  payslips: {month: string; salaryYuan: number}[];
}

/** Jobs from age 22 to 55, oldest first, with a gap after every other job. `years` overrides the span. */
export const generateJobs = (
  idNumber: string,
  today: LocalDate,
  years?: number,
): SampleJob[] => {
  const random = createSeededRandom(`jobs ${idNumber}`);
  const birthIndex = toMonthIndex(getBirthDate(idNumber));
  const currentIndex = toMonthIndex(today);
  const [firstIndex, endIndex] =
    years === undefined
      ? [
          Math.max(birthIndex + 22 * 12, EARLIEST_MONTH_INDEX),
          Math.min(birthIndex + 55 * 12, currentIndex),
        ]
      : [currentIndex - years * 12, currentIndex];
  const baseSalaryYuan = random.between(700, 1200);
  const createPayslip = (monthIndex: number) => {
    const raiseCount = Math.floor((monthIndex - EARLIEST_MONTH_INDEX) / 12);
    return {
      month: fromMonthIndex(monthIndex),
      salaryYuan: Math.round(baseSalaryYuan * 1.075 ** raiseCount),
    };
  };

  const jobs: SampleJob[] = [];
  let startIndex = firstIndex;
  while (startIndex < endIndex) {
    const monthCount = Math.min(random.between(48, 110), endIndex - startIndex);
    const recentEmployers = jobs.slice(-5).map(({employer}) => employer);
    jobs.push({
      employer: random.pick(
        EMPLOYERS.filter(employer => !recentEmployers.includes(employer)),
      ),
      payslips: Array.from({length: monthCount}, (_, offset) =>
        createPayslip(startIndex + offset),
      ),
    });
    startIndex += monthCount + (jobs.length % 2 ? random.between(1, 4) : 0);
  }
  return jobs;
};

export const generateContributions = (jobs: SampleJob[]) =>
  jobs.flatMap(({employer, payslips}) =>
    payslips.flatMap(({month, salaryYuan}, payslipIndex) =>
      insuranceKind.options.flatMap(kind => {
        const createRow = (
          share: number,
          note?: LocalizedText,
        ): Omit<HolderContribution, 'id'> => ({
          kind,
          month,
          employer,
          amountFen: Math.round(
            salaryYuan * 100 * CONTRIBUTION_RATES[kind] * share,
          ),
          note,
        });
        return [
          createRow(1),
          ...(month.endsWith('-09') ? [createRow(0.15, TOP_UP_NOTE)] : []),
          ...(payslipIndex === 1 ? [createRow(-0.1, REFUND_NOTE)] : []),
        ].map((row, index) => ({...row, id: `${kind}-${month}-${index}`}));
      }),
    ),
  );

export const generateFund = (
  jobs: SampleJob[],
): HolderAccount<HolderFundAccount> | undefined => {
  if (jobs.length === 0) {
    return undefined;
  }
  const items = jobs.map(({employer, payslips}, index) => {
    const deposits = payslips.map(({month, salaryYuan}) => ({
      month,
      amountFen: Math.round(salaryYuan * FUND_RATE) * 100,
    }));
    const depositedFen = deposits.reduce((sum, row) => sum + row.amountFen, 0);
    // Withdrawals and interest make a real balance differ from the sum of its deposits.
    const balanceFen = Math.round(depositedFen * 0.6137);
    return {id: `fund-${index}`, employer, balanceFen, deposits};
  });
  return {
    balanceFen: items.reduce((sum, {balanceFen}) => sum + balanceFen, 0),
    items,
  };
};
