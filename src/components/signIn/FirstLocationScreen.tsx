import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import { NamePrompt } from '../account/NamePrompt';
import { LocationChooser } from '../places/LocationChooser';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export default function FirstLocationScreen() {
  return (
    <Screen>
      <EmptyState
        icon={MapPinHouse}
        title="Find bakers near you"
        body="Home bakers serve their own part of town. We use your location once, to show who can reach you."
      />
      <NamePrompt />
      <LocationChooser />
    </Screen>
  );
}
