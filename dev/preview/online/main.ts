import {createHttpApi} from '../../../src/network/httpApi';
import {createBackOfficeClient} from '../../backOffice/endpoint';
import {showPreview} from '../showPreview';

showPreview(createHttpApi('/api'), createBackOfficeClient('/back-office'));
