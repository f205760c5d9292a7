import type {ConsentKind} from '../../../domain/privacy/schemas';
import {useAppSelector} from '../redux/hooks';
import {selectHasConsent} from '../redux/privacy';

export const useHasConsent = (kind: ConsentKind): boolean =>
  useAppSelector(state => selectHasConsent(state, kind));
