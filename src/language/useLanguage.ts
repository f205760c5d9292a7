import {useCallback} from 'react';
import {formatDate, type DateFormat} from '../../domain/dateFormats';
import {useAppSelector} from '../shared/redux/hooks';
import {selectLanguage} from '../shared/redux/preferences';

export const useLanguage = () => useAppSelector(selectLanguage);

/** Writes dates in regional time and the app's language. */
export const useDateFormat = () => {
  const language = useLanguage();
  return useCallback(
    (value: Date | string, format: DateFormat) =>
      formatDate(value, format, language),
    [language],
  );
};
