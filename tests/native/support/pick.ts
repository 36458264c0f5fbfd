import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { systemPicker } from './fakes/@react-native-community/datetimepicker';

/** Sets the date field or time field with this label to `2027-01-06` or `14:30`. */
export function pick(label: string, text: string) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}: `) }));
  act(() => systemPicker.choose(text));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
