import {useTheme} from '../../styles/ThemeProvider';

/** In the compact layout the mask is shortened, so that the last four characters do not wrap. */
export const useMaskedIdFormat = () => {
  const {isCompact} = useTheme();
  return (idNumberMasked: string) =>
    isCompact ? idNumberMasked.replace(/\*+/, '****') : idNumberMasked;
};
