import {defineRoute} from './route';

export const RECORDS = defineRoute('Records', 'visitor', {
  availableOffline: true,
});
export const SOCIAL_INSURANCE = defineRoute('SocialInsurance', 'verified', {
  availableOffline: true,
});
export const MEDICAL_INSURANCE = defineRoute('MedicalInsurance', 'verified', {
  availableOffline: true,
  consent: 'health_data',
});
export const MEDICAL_SPEND = defineRoute<{id: string}>(
  'MedicalSpend',
  'verified',
  {availableOffline: true, consent: 'health_data'},
);
export const PROVIDENT_FUND = defineRoute('ProvidentFund', 'verified', {
  availableOffline: true,
});
export const FUND_ACCOUNT = defineRoute<{id: string}>(
  'FundAccount',
  'verified',
  {
    availableOffline: true,
  },
);
export const VIOLATIONS = defineRoute('Violations', 'verified', {
  availableOffline: true,
});
export const VEHICLES = defineRoute('Vehicles', 'verified');
export const ADD_VEHICLE = defineRoute('AddVehicle', 'verified');
