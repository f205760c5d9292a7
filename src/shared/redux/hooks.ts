import {useSelector, useStore} from 'react-redux';
import type {Store, StoreState} from './store';

export const useStoreValue = useSelector.withTypes<StoreState>();
export const useWholeStore = useStore.withTypes<Store>();
