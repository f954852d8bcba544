import { AppRegistry } from 'react-native';
import App from '../App';

AppRegistry.registerComponent('Homebaker', () => App);
AppRegistry.runApplication('Homebaker', { rootTag: document.getElementById('root') });
