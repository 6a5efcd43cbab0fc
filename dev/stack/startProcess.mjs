import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Starts a long-running child process that ends, at the latest, when this process exits.
 * `onOutput(name, line)` receives its output. `exited` resolves when it ends for any reason.
 */
export function startProcess({ name, command, args, cwd, env, onOutput }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => onOutput(name, line));
  }
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  const exited = once(child, 'exit');

  return {
    name,
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop() {
      terminateChild();
      await exited;
    },
  };
}
