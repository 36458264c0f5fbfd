import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

const ALL = { value: 'all', label: 'My whole treatment' };

interface SeriesFilterProps {
  series: TreatmentSeries[];
  chosenId?: string;
  onChoose(id: string): void;
}

/** Narrows the figures to one part of the treatment. As a button, it leaves the first screen to the chart. */
export function SeriesFilter({ series, chosenId = ALL.value, onChoose }: SeriesFilterProps): ReactNode {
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
        label="Show one part of the treatment"
        onPress={() => setIsOpen(true)}
        testID="choose-series"
      />
      <Sheet visible={isOpen} title="Show stats for" onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          label="Part of the treatment"
          hideLabel
          options={[ALL, ...series.map(({ id, name }) => ({ value: id, label: name }))]}
          value={chosenId}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
