import * as routes from '../../routes/records';
import {defineScreen} from '../../routes/route';
import AddVehicleScreen from './AddVehicleScreen';
import FundAccountScreen from './FundAccountScreen';
import MedicalInsuranceScreen from './MedicalInsuranceScreen';
import MedicalSpendScreen from './MedicalSpendScreen';
import ProvidentFundScreen from './ProvidentFundScreen';
import RecordsHubScreen from './RecordsHubScreen';
import SocialInsuranceScreen from './SocialInsuranceScreen';
import VehiclesScreen from './VehiclesScreen';
import ViolationsScreen from './ViolationsScreen';

export const recordScreens = [
  defineScreen(routes.RECORDS, RecordsHubScreen),
  defineScreen(routes.SOCIAL_INSURANCE, SocialInsuranceScreen),
  defineScreen(routes.MEDICAL_INSURANCE, MedicalInsuranceScreen),
  defineScreen(routes.MEDICAL_SPEND, MedicalSpendScreen),
  defineScreen(routes.PROVIDENT_FUND, ProvidentFundScreen),
  defineScreen(routes.FUND_ACCOUNT, FundAccountScreen),
  defineScreen(routes.VIOLATIONS, ViolationsScreen),
  defineScreen(routes.VEHICLES, VehiclesScreen),
  defineScreen(routes.ADD_VEHICLE, AddVehicleScreen),
];
