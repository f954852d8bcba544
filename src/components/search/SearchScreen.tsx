import { Screen } from '../ui/Screen';

export default function SearchScreen() {
  return <Screen title="Search">{null}</Screen>;
}
