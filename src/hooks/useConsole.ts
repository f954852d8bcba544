import { DAY_MS, inZone, localDate, type Instant } from '@homebaker/domain';
import { api } from '../stores/api';
import { operatorMarketApi } from '../stores/operatorMarketApi';
import { useNow } from './useNow';
import { useAppDispatch } from './useStore';

/** Gives a function that fetches everything on the console again, and ends when it has arrived. */
export function useConsoleRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['Operator']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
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
