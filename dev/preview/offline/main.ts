import {createMemoryBackend} from '../../memory/backend';
import {showPreview} from '../showPreview';

const {api, callBackOffice, WebView} = createMemoryBackend();

showPreview(api, callBackOffice, {WebView});
