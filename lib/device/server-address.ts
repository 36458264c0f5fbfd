export const SERVER_ADDRESS: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3333';
