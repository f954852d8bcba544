import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface Props {
  isDirty: boolean;
  isSaved?: boolean;
  /** Where a saved editor leads when it was opened by a link. */
  list?: 'OperatorCities' | 'OperatorCatalogue';
}

/** Leaves an editor once it is saved, and asks first if it is left any other way. */
export function EditorExit({ isDirty, isSaved, list }: Props) {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!isSaved || !list) {
      return;
    }
    if (navigation.getState().routes.at(-2)?.name.startsWith('Operator')) {
      navigation.goBack();
    } else {
      navigation.replace(list);
    }
  }, [isSaved, list, navigation]);
  return (
    leaving && (
      <Sheet title="Leave without saving?" onClose={() => setLeaving(undefined)}>
        <Button label="Keep editing" onPress={() => setLeaving(undefined)} />
        <Button variant="danger" label="Discard my changes" onPress={() => navigation.dispatch(leaving)} />
      </Sheet>
    )
  );
}
