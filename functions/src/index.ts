import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { buildBackend } from './backend';
import { productionContext, secrets } from './production';

setGlobalOptions({ secrets });

export = buildBackend(productionContext(initializeApp()));
