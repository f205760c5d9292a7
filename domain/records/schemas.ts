import {z} from 'zod';
import {rowId} from '../endpoint';
import {fen} from '../money';
import {instant} from '../time';
import {yearMonth} from './months';
import {plateField, vinLast6Field} from './vehicles';

/** An id assigned by a record holder. */
export const recordId = z.string().min(1).max(100);

/** Null when the holder has no account for the resident, which is not a zero balance. */
const balanceFen = fen.nullable();

export const insuranceKind = z.enum([
  'pension',
  'medical',
  'unemployment',
  'injury',
  'maternity',
]);
export type InsuranceKind = z.infer<typeof insuranceKind>;

export const insuranceRecord = z.object({
  id: recordId,
  kind: insuranceKind,
  month: yearMonth,
  employer: z.string(),
  amountFen: fen,
  /** The holder's explanation of an irregular row, such as a back payment. */
  note: z.string().optional(),
});
export type InsuranceRecord = z.infer<typeof insuranceRecord>;

export const socialInsurance = z.object({
  items: z.array(insuranceRecord),
  asOf: instant,
});
export type SocialInsurance = z.infer<typeof socialInsurance>;

export const spendCategory = z.enum(['pharmacy', 'outpatient', 'inpatient']);
export type SpendCategory = z.infer<typeof spendCategory>;

export const medicalSpend = z.object({
  id: recordId,
  date: instant,
  place: z.string(),
  amountFen: fen,
  category: spendCategory,
  refunded: z.boolean(),
});
export type MedicalSpend = z.infer<typeof medicalSpend>;

export const medicalInsurance = z.object({
  balanceFen,
  items: z.array(medicalSpend),
  asOf: instant,
});
export type MedicalInsurance = z.infer<typeof medicalInsurance>;

export const spendDetail = z.object({
  items: z.array(
    z.object({
      id: recordId,
      name: z.string(),
      quantity: z.number(),
      amountFen: fen,
    }),
  ),
  insurerPaidFen: fen,
  accountPaidFen: fen,
  selfPaidFen: fen,
  asOf: instant,
});
export type SpendDetail = z.infer<typeof spendDetail>;

export const fundDeposit = z.object({month: yearMonth, amountFen: fen});
export type FundDeposit = z.infer<typeof fundDeposit>;

export const fundAccount = z.object({
  id: recordId,
  employer: z.string(),
  balanceFen: fen,
  deposits: z.array(fundDeposit),
});
export type FundAccount = z.infer<typeof fundAccount>;

export const providentFund = z.object({
  balanceFen,
  accounts: z.array(fundAccount),
  asOf: instant,
});
export type ProvidentFund = z.infer<typeof providentFund>;

export const newVehicle = z.object({
  plate: plateField,
  vinLast6: vinLast6Field,
});
export type NewVehicle = z.output<typeof newVehicle>;

export const vehicle = z.object({
  id: rowId,
  userId: rowId,
  plate: z.string(),
  vinLast6: z.string(),
});
export type Vehicle = z.infer<typeof vehicle>;

export const violation = z.object({
  id: recordId,
  plate: z.string(),
  date: instant,
  place: z.string(),
  offence: z.string(),
  fineFen: fen,
  points: z.int().min(0),
  handled: z.boolean(),
});
export type Violation = z.infer<typeof violation>;

export const violationList = z.object({
  items: z.array(violation),
  asOf: instant,
});

export const vehicleViolations = z.object({
  vehicleId: rowId,
  plate: z.string(),
  /** Null when the traffic authority no longer matches the plate and VIN, as after a sale. */
  violations: z.array(violation).nullable(),
});
export type VehicleViolations = z.infer<typeof vehicleViolations>;

export const violationReport = z.object({
  items: z.array(vehicleViolations),
  asOf: instant,
});
export type ViolationReport = z.infer<typeof violationReport>;
