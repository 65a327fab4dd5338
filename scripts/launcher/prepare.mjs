// Installing from a git URL, npm runs `prepare` in its clone, and not `prepack`. It also runs `prepare` after
// every install in a checkout, where nothing needs building yet.
import { realpathSync } from 'node:fs';
import { ROOT, run } from './steps.mjs';

const project = process.env.npm_config_local_prefix ?? ROOT;
if (realpathSync(project) !== realpathSync(ROOT)) run(process.execPath, ['scripts/launch.mjs', 'package']);
