import { NamePrompt } from '../account/NamePrompt';
import { LocationChooser } from '../places/LocationChooser';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export default function FirstLocationScreen() {
  return (
    <Screen isRoot title="Find bakers near you">
      <LocationChooser
        intro={
          <>
            <Text colour="quiet">
              Home bakers serve their own part of town. We use your location once, to show who can reach you,
              and never track it. Sending a gift? Type the recipient’s area instead.
            </Text>
            <NamePrompt />
          </>
        }
      />
    </Screen>
  );
}
