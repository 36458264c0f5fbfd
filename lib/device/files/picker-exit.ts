import { Platform } from 'react-native';

const IOS_SLIDE_MS = 700;

/** iOS's pickers answer as they start to slide away. A sheet that opens meanwhile is refused, and not tried again. */
export async function untilPickerHasLeft(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise<void>((resolve) => setTimeout(resolve, IOS_SLIDE_MS));
}
