import { DAY_MS, inZone, localDate, type Instant } from '@homebaker/domain';
import { useWindowDimensions } from 'react-native';
import { operatorMarketApi } from '../stores/operatorMarketApi';
import { useNow } from './useNow';

const DESK_WIDTH = 960;

/** Whether there is room for the sidebar and for tables. */
export function useIsAtDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= DESK_WIDTH;
}

interface MarketTime {
  timeZone: string;
  /** "2027-02-13" */
  daysAgo(days: number): string;
  /** "13 Feb 2027, 16:00" */
  stamp(instant: Instant): string;
}

/** The console shows the market's clocks, wherever the operator sits. */
export function useMarketTime(): MarketTime {
  const timeZone = operatorMarketApi.useConsoleOverviewQuery().data?.timeZone ?? 'UTC';
  const now = useNow();
  return {
    timeZone,
    daysAgo: days => localDate(now - days * DAY_MS, timeZone),
    stamp: instant => inZone(instant, timeZone).format('D MMM YYYY, HH:mm'),
  };
}
