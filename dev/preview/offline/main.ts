import {createMemoryBackend} from '../../memory/backend';
import {showPreview} from '../showPreview';

const {api, office, WebView} = createMemoryBackend();

showPreview(api, office, {WebView});
