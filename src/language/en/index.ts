export {account} from './account';
export {common} from './common';
export {home} from './home';
export {hospitals} from './hospitals';
export {payments} from './payments';
