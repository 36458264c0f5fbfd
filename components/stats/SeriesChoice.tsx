import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceGroup } from '@/components/ui/Choices';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';
import { size } from '@/theme';

const ALL = 'all';

interface SeriesChoiceProps {
  series: TreatmentSeries[];
  chosen: TreatmentSeries | null;
  onChoose(id: string): void;
}

/** Narrows every figure on the screen to one series. It keeps to one line, so that the chart stays in view. */
export function SeriesChoice({ series, chosen, onChoose }: SeriesChoiceProps): ReactNode {
  if (series.length === 0) return null;
  const options = [{ value: ALL, label: 'All' }, ...series.map(({ id, name }) => ({ value: id, label: name }))];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
      testID="series-choice"
    >
      <ChoiceGroup label="Series shown" hideLabel options={options} value={chosen?.id ?? ALL} onChange={onChoose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -size.gutter },
  chips: { paddingHorizontal: size.gutter },
});
