import { spawnSync } from 'node:child_process';
import { checkPostgresql, getDatabaseUrl } from '../stack/database.mjs';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../stack/paths.mjs';
import { checkVirtualEnvironment } from '../stack/python.mjs';
import { runScript } from '../stack/setupError.mjs';

runScript(async () => {
  checkVirtualEnvironment();
  const databaseUrl = getDatabaseUrl('postgres');
  await checkPostgresql(databaseUrl);
  const { status } = spawnSync(
    PYTHON_PATH,
    ['-m', 'pytest', '--numprocesses=auto', ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
});
