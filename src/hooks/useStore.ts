import { useDispatch, useSelector } from 'react-redux';

import type { AppState, AppStore } from '../shared/redux/store';

export const useStoreSelector = useSelector.withTypes<AppState>();
export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
