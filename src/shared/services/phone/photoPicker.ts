import type {PhotoPicker} from '../photoPicker';

export const photoPicker: PhotoPicker = {};
