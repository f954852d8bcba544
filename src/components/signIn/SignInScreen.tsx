import { useEmailSignIn } from '../../hooks/useEmailSignIn';
import { useAppSelector } from '../../hooks/useStore';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Screen } from '../ui/Screen';

export default function SignInScreen() {
  const { control, sentTo, busy, submit, signInWithDemoCode } = useEmailSignIn();
  const isDemo = useAppSelector(state => state.settings.isDemo);
  return (
    <Screen
      title="Sign in"
      footer={<Button label={sentTo ? 'Sign in' : 'Send me a code'} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={() => submit()}
      />
      {sentTo && (
        <FormField
          control={control}
          name="code"
          label="Code"
          hint={`We sent six digits to ${sentTo}.`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      )}
      {sentTo && isDemo && (
        <Button variant="secondary" label="Use the demo’s code" onPress={() => signInWithDemoCode(sentTo)} />
      )}
    </Screen>
  );
}
