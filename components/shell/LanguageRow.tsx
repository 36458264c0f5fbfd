import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { type Language, LANGUAGES, OFFERED } from '@/lib/domain/language/languages';
import { chooseLanguage } from '@/lib/store/language';
import { useTracker } from '@/lib/store/state';

function nameOf(choice: Language | null): string {
  return choice ? LANGUAGES[choice].name : t('Same as this device');
}

function LanguageSheet({ chosen, onClose }: { chosen: Language | null; onClose(): void }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Sheet title={t('Language')} onClose={onClose}>
      {hasFailed && (
        <Text color="danger" role="alert">
          {t('The language could not be changed. Check your connection and try again.')}
        </Text>
      )}
      <ListGroup>
        {[null, ...OFFERED].map((choice) => (
          <ListRow
            key={choice ?? 'device'}
            title={nameOf(choice)}
            aria-label={choice === chosen ? t('{label}, chosen', { label: nameOf(choice) }) : undefined}
            trailing={choice === chosen && <Icon name="check" color="sageText" />}
            onPress={() => void chooseLanguage(choice).then(onClose, () => setHasFailed(true))}
            testID={`language-${choice ?? 'device'}`}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function LanguageRow(): ReactNode {
  const chosen = useTracker(({ chosenLanguage }) => chosenLanguage);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('Language')}
        subtitle={nameOf(chosen)}
        onPress={() => setIsOpen(true)}
        testID="language"
      />
      {isOpen && <LanguageSheet chosen={chosen} onClose={() => setIsOpen(false)} />}
    </>
  );
}
