import { writeFileSync } from 'node:fs';

import { API_PAGE, apiPage } from './page';

void apiPage().then((page) => writeFileSync(API_PAGE, page));
