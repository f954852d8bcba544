import { Screen } from '../ui/Screen';

export default function DesignScreen() {
  return <Screen title="Design your cake">{null}</Screen>;
}
