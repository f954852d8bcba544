import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { useSignOutMutation } from '../../stores/accountApi';
import { signedOut } from '../../stores/session';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export default function AccountScreen() {
  const account = useAccount();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [endSession] = useSignOutMutation();
  const signOut = useAction(() => endSession().then(() => dispatch(signedOut())));
  return (
    <Screen title="Account">
      <Card>
        <Text colour="quiet">{account?.email}</Text>
        {account?.kitchen && (
          <LinkRow
            icon={ChefHat}
            label="Switch to baking"
            detail={account.kitchen.name}
            onPress={() => navigation.navigate('Kitchen')}
          />
        )}
      </Card>
      <Button variant="secondary" label="Sign out" busy={signOut.busy} onPress={signOut.run} />
    </Screen>
  );
}
