import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { CityPicker } from '../places/CityPicker';
import { EmptyState } from '../ui/EmptyState';
import { Stack } from '../ui/Layout';

export function OutsideCities() {
  return (
    <Stack gap="none">
      <EmptyState
        icon={MapPinOff}
        title="Not in your city yet"
        body="Sending a cake to someone? Choose their city."
      />
      <CityPicker />
    </Stack>
  );
}
