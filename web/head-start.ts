// The page's first script. It does slow work for the app while the app's own code is still being loaded.
import { keyValue } from '@/lib/device/key-value.web';

import { readingAhead } from './read-ahead';

globalThis.headStartStorage = readingAhead(keyValue);

// The first use of Intl loads the browser's locale data.
setTimeout(() => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).format());
