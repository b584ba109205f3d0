import { bundleFunctions } from './functionsBundle';

void bundleFunctions('functions/index.ts', 'dist/functions');
