export { refuseExposed } from '@/lib/domain/account/server-address';

/** The server that this build suggests until the wearer chooses one. */
export const SUGGESTED_SERVER: string | null = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || null;

export const CAN_CHOOSE_SERVER: boolean = true;
