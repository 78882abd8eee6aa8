import { useSelector } from 'react-redux';

export function useIsOnline() {
  return useSelector(state => state.syncStatus.isOnline);
}
