import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/lib/domain/language';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

const ALL = 'all';

interface SeriesFilterProps {
  series: TreatmentSeries[];
  chosenId?: string;
  onChoose(id: string): void;
}

/** Narrows the figures to one part of the treatment. As a button, it leaves the first screen to the chart. */
export function SeriesFilter({ series, chosenId = ALL, onChoose }: SeriesFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (id: string): void => {
    setIsOpen(false);
    onChoose(id);
  };
  return (
    <>
      <IconButton
        icon="filter-list"
        variant="tile"
        label={t('Show one part of the treatment')}
        onPress={() => setIsOpen(true)}
        testID="choose-series"
      />
      {isOpen && (
        <Sheet title={t('Show stats for')} onClose={() => setIsOpen(false)}>
          <ChoiceGroup
            label={t('Part of the treatment')}
            hideLabel
            options={[
              { value: ALL, label: t('My whole treatment') },
              ...series.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={chosenId}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
