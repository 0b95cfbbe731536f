import { join } from 'node:path';
import { bundleFunctions } from './bundle';

const here = import.meta.dirname;
const bundler = await bundleFunctions(join(here, 'src/index.ts'), join(here, 'dist'));
await bundler.dispose();
