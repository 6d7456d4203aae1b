import { startBackend } from './environment/backend';
import { runScript } from './environment/prerequisites';

runScript(async () => {
  await startBackend();
});
