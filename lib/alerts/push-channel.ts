import { useTracker } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

/** Where a push vendor would plug in. */
interface PushChannel {
  /** This device's token, or null where there is no remote push. */
  register(): Promise<string | null>;
  /** Answers a function that stops listening. */
  onReceive(handler: (message: Record<string, unknown>) => void): () => void;
  unregister(): Promise<void>;
}

/** Every alert is scheduled on the device, so this registers nothing and receives nothing. */
export const localPushChannel: PushChannel = {
  register: async () => null,
  onReceive: () => () => undefined,
  unregister: async () => undefined,
};

/** Registered while someone is signed in. A message only prompts a pull, since alerts are worked out from the records. */
export function runPushChannel(channel: PushChannel): void {
  channel.onReceive(() => void syncNow());
  useTracker.subscribe(async ({ account }, previous) => {
    if (account?.user?.id === previous.account?.user?.id) return;
    if (previous.account?.user) await channel.unregister();
    if (account?.user) await channel.register();
  });
}
