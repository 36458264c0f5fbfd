import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { confirmRemove } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { useAllRecords, useWholeHistory } from '@/hooks/useRecords';
import { saveRepair } from '@/hooks/useRepair';
import { importsIn, removeImport } from '@/lib/domain/import/edit';
import { t } from '@/lib/domain/language';
import { formatDate } from '@/lib/domain/time/format';

async function remove(id: string, name: string): Promise<void> {
  const message = t('The wear from {name} will no longer count. What you tapped or typed stays.', { name });
  if (await confirmRemove(t('Remove this import?'), message)) await saveRepair(removeImport(id), t('Import removed'));
}

/** Every file that has been imported, on any device. It draws nothing when there are none. */
export function ImportList(): ReactNode {
  const conventions = useConventions();
  const records = useAllRecords();
  const imports = useWholeHistory() && records ? importsIn(records.history) : [];
  if (imports.length === 0) return null;
  return (
    <ListGroup title={t('Imports')}>
      {imports.map(({ id, name, first, last }) => {
        const title = name ?? t('Earlier imports');
        return (
          <ListRow
            key={id}
            title={title}
            subtitle={[first, last].map((date) => formatDate(date, 'withYear', conventions)).join(' – ')}
            trailing={
              <Button
                variant="link"
                label={t('Remove')}
                aria-label={t('Remove {name}', { name: title })}
                onPress={() => remove(id, title)}
                testID="remove-import"
              />
            }
            testID="import-row"
          />
        );
      })}
    </ListGroup>
  );
}
