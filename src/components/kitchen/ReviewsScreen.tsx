import { BakerReviews } from '../reviews/BakerReviews';
import { Screen } from '../ui/Screen';
import { WithKitchen } from './WithKitchen';

export default function ReviewsScreen() {
  return (
    <WithKitchen title="Reviews">
      {kitchen => (
        <Screen title="Reviews">
          <BakerReviews bakerId={kitchen.id} canReply />
        </Screen>
      )}
    </WithKitchen>
  );
}
