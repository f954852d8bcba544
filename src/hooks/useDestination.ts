import type { Destination } from '../stores/place';
import { useAppSelector } from './useStore';

export const useDestination = (): Destination | null => useAppSelector(state => state.place.destination);
