import { Linking } from 'react-native';

export const openPaymentPage = (url: string): void => void Linking.openURL(url);
