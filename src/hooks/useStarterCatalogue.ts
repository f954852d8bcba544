import { plural } from '@homebaker/domain';
import { showAlert } from '../services/alerts';
import { operatorMarketApi } from '../stores/operatorMarketApi';
import { useAction } from './useAction';

export function useStarterCatalogue(): { run(): Promise<void>; busy: boolean } {
  const [load] = operatorMarketApi.useLoadStarterCatalogueMutation();
  return useAction(async () => {
    const { added } = await load().unwrap();
    showAlert({ tone: 'good', title: `${plural(added, 'product')} added` });
  });
}
