import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { sentences, t } from '@/lib/domain/language';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

interface NeedsServerProps {
  /** A sentence on what the server is needed for, such as `The MP4 is made by a server.` */
  reason: string;
  /** Closes a sheet or a viewer that would otherwise cover the sign-in. */
  onLeave?(): void;
  children?: ReactNode;
}

/** Shows its children to a wearer with an account. One without is told why they need it, and can sign in. */
export function NeedsServer({ reason, onLeave, children }: NeedsServerProps): ReactNode {
  if (!useTracker(isDeviceOnly)) return children;
  const signIn = (): void => {
    onLeave?.();
    router.push('/welcome');
  };
  return (
    <Banner
      testID="needs-server"
      icon="cloud-off"
      message={sentences(reason, t('When you sign in, everything on this device comes along.'))}
      actions={[{ label: t('Sign in'), onPress: signIn, testID: 'open-sign-in' }]}
    />
  );
}
