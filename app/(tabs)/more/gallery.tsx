import type { ReactNode } from 'react';

import { Gallery } from '@/components/photos/Gallery';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { BlankState } from '@/components/ui/BlankState';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useTreatment } from '@/hooks/useRecords';
import { CAN_ENCRYPT } from '@/lib/device/crypto/cipher';
import { t } from '@/lib/domain/language';

export default function GalleryRoute(): ReactNode {
  const title = <TitleBlock eyebrow={t('Your smile')} title={t('Gallery')} back="/more" />;
  const treatment = useTreatment();
  if (treatment && CAN_ENCRYPT) return <Gallery title={title} treatment={treatment} />;
  return (
    <Screen>
      {title}
      <NeedsPlan recent>
        <BlankState
          icon="no-encryption"
          title={t('Photos need a secure connection')}
          message={t(
            'This page came over plain HTTP, where the browser does not let it encrypt or open photos. Open the app at an https:// address, or at localhost. Everything else works here.',
          )}
          testID="cannot-encrypt"
        />
      </NeedsPlan>
    </Screen>
  );
}
