import { Providers } from './src/components/app/Providers';
import { RootNavigator } from './src/navigation/RootNavigator';

export default function App() {
  return (
    <Providers>
      <RootNavigator />
    </Providers>
  );
}
