export const DEMO_BUYER = { email: 'buyer@example.com', name: 'Demo Buyer' };
