import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { startTemporaryStack } from '../../dev/stack/startTemporaryStack.mjs';

/** Starts one stack for the whole run. Workers read its addresses from E2E_STACK. */
export default async function setUpStack(config) {
  const [{ outputDir }] = config.projects;
  const logPath = path.join(outputDir, 'server.log');

  const { stop, ...stack } = await startTemporaryStack({
    onOutput(name, line) {
      mkdirSync(outputDir, { recursive: true });
      appendFileSync(logPath, `[${name}] ${line}\n`);
    },
  });
  process.env.E2E_STACK = JSON.stringify({ ...stack, startedAt: Date.now() });
  return stop;
}
