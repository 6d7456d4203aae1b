import { networkInterfaces } from 'node:os';

import { startBackend } from './environment/backend';
import { runExpo } from './environment/expo';
import { PrerequisiteError, runScript } from './environment/prerequisites';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new PrerequisiteError("No LAN address was found. Join the phone's network, or set HOST.");
  return lanInterface.address;
}

runScript(async () => {
  const apiUrl = await startBackend(process.env.HOST ?? findLanAddress());
  await runExpo(['start', '--lan'], { EXPO_PUBLIC_API_URL: apiUrl });
  process.exit();
});
