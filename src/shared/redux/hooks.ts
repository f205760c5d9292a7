import {useSelector, useStore} from 'react-redux';
import type {Store, StoreState} from './store';

export const useAppSelector = useSelector.withTypes<StoreState>();
export const useAppStore = useStore.withTypes<Store>();
