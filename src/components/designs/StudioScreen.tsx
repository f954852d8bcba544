import type { ScreenProps } from '../../helpers/routes';
import { useDesignDraft } from '../../hooks/useDesignDraft';
import { useStudioStart } from '../../hooks/useStudioStart';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { DesignStudio } from './DesignStudio';

/** The studio, starting from a catalogue cake or an earlier request. */
export default function StudioScreen({ route }: ScreenProps<'Studio'>) {
  const { origin, basedOn, query } = useStudioStart(route.params ?? {});
  const draft = useDesignDraft('copy', origin, query.data);
  const title = basedOn ? `Design from ${basedOn}` : 'Design your cake';
  return draft ? (
    <DesignStudio key={draft.id} place="copy" draft={draft} title={title} />
  ) : (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
