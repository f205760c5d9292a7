import * as routes from '../../routes/matters';
import {defineScreen} from '../../routes/route';
import ApplicationFormScreen from './ApplicationFormScreen';
import ApplicationScreen from './ApplicationScreen';
import MatterScreen from './MatterScreen';
import MyApplicationsScreen from './MyApplicationsScreen';
import PayMatterFeeScreen from './PayMatterFeeScreen';
import ReviewScreen from './ReviewScreen';
import ServiceCatalogueScreen from './ServiceCatalogueScreen';
import SupplementScreen from './SupplementScreen';

export const matterScreens = [
  defineScreen(routes.SERVICE_CATALOGUE, ServiceCatalogueScreen),
  defineScreen(routes.MATTER, MatterScreen),
  defineScreen(routes.APPLICATION_FORM, ApplicationFormScreen),
  defineScreen(routes.REVIEW_APPLICATION, ReviewScreen),
  defineScreen(routes.MY_APPLICATIONS, MyApplicationsScreen),
  defineScreen(routes.APPLICATION, ApplicationScreen),
  defineScreen(routes.SUPPLEMENT, SupplementScreen),
  defineScreen(routes.PAY_MATTER_FEE, PayMatterFeeScreen),
];
