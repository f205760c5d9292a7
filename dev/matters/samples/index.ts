import {EDUCATION_MATTERS} from './education';
import {HEALTHCARE_MATTERS, SOCIAL_SECURITY_MATTERS} from './insurance';
import {MARKET_MATTERS, TRANSPORT_MATTERS} from './licensing';
import {PUBLIC_SECURITY_MATTERS} from './publicSecurity';
import {CIVIL_AFFAIRS_MATTERS, HOUSING_MATTERS} from './welfare';

/** The requirements, fees and limits are fictional. */
export const SAMPLE_MATTERS = [
  ...PUBLIC_SECURITY_MATTERS,
  ...SOCIAL_SECURITY_MATTERS,
  ...HEALTHCARE_MATTERS,
  ...CIVIL_AFFAIRS_MATTERS,
  ...HOUSING_MATTERS,
  ...EDUCATION_MATTERS,
  ...MARKET_MATTERS,
  ...TRANSPORT_MATTERS,
];
