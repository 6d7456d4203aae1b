import { PREVIEW_PORT, PREVIEW_URL, startBackend } from './environment/backend';
import { runExpo } from './environment/expo';
import { runScript } from './environment/prerequisites';
import { startSimulatedVehicles } from './seed/simulatedVehicles';

runScript(async () => {
  const apiUrl = await startBackend();
  await startSimulatedVehicles(apiUrl);
  console.log(`Preview: ${PREVIEW_URL} (the first load takes about a minute)`);
  await runExpo(['start', 'dev', '--web', '--localhost', '--port', PREVIEW_PORT], {
    EXPO_PUBLIC_API_URL: apiUrl,
    BROWSER: 'none',
  });
  process.exit();
});
