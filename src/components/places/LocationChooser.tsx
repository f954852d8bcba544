import type { Address } from '@homebaker/domain/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentPlace } from '../../hooks/useCurrentPlace';
import { useDestination } from '../../hooks/useDestination';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { destinationAt, destinationChosen, type Destination } from '../../stores/place';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { AddressPicker } from './AddressPicker';
import { CityPicker } from './CityPicker';
import { PlaceSearch } from './PlaceSearch';

const DEMO_DESTINATION: Destination = { label: 'Yaba, Lagos', lat: 6.5095, lng: 3.3711 };

/** Every way of setting the destination. None of them saves an address unasked. */
export function LocationChooser({ onChosen }: { onChosen?(): void }) {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const destination = useDestination();
  const isDemo = useAppSelector(state => state.settings.isDemo);

  function choose(chosen: Destination | null): void {
    if (chosen) {
      dispatch(destinationChosen(chosen));
      onChosen?.();
    }
  }
  const here = useCurrentPlace('rough', choose);
  return (
    <>
      {here.fault && (
        <Notice tone="warning" action={here.fault.action}>
          {here.fault.message}
        </Notice>
      )}
      <Button
        variant={here.fault ? 'secondary' : 'primary'}
        icon={LocateFixed}
        label="Use my location"
        busy={here.busy}
        onPress={here.find}
      />
      {isDemo && (
        <Button
          variant="secondary"
          label={`Use ${DEMO_DESTINATION.label}`}
          onPress={() => choose(DEMO_DESTINATION)}
        />
      )}
      <PlaceSearch label="Type an address" onChoose={choose} />
      {account && destination && (
        <Section title="Saved addresses">
          <AddressPicker
            value={destination.addressId ?? null}
            onChange={(address: Address) => choose(destinationAt(address))}
          />
        </Section>
      )}
      <Section title="Or browse a city">
        <CityPicker onChosen={onChosen} />
      </Section>
    </>
  );
}
