import {createHttpApi} from '../../../src/network/httpApi';
import {officeAt} from '../../office/call';
import {showPreview} from '../showPreview';

showPreview(createHttpApi('/api'), officeAt('/back-office'));
