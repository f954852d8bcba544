// date-picker 5.0.13 names an iOS module provider that it does not implement, which stops the app at launch.
// This can go when a release drops `modulesProvider` or implements it.
import { readFileSync, writeFileSync } from 'node:fs';

const file = 'node_modules/react-native-date-picker/package.json';
const manifest = JSON.parse(readFileSync(file, 'utf8'));
if (manifest.codegenConfig.ios.modulesProvider) {
  delete manifest.codegenConfig.ios.modulesProvider;
  writeFileSync(file, JSON.stringify(manifest, null, 2));
}
