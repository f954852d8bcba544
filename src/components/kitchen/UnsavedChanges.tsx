import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation, useGoBack } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** Asks before typed changes are lost, and leaves the screen once they are saved. */
export function UnsavedChanges({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const navigation = useAppNavigation();
  const goBack = useEffectEvent(useGoBack());
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved]);
  return leaving ? (
    <Sheet title="Leave without saving?" onClose={() => setLeaving(undefined)}>
      <Button label="Keep editing" onPress={() => setLeaving(undefined)} />
      <Button variant="danger" label="Discard changes" onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  ) : null;
}
