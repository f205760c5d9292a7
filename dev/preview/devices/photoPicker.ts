import type {PhotoPicker} from '../../../src/shared/services/photoPicker';

export const photoPicker: PhotoPicker = {};
