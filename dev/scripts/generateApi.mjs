import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../stack/paths.mjs';
import { checkVirtualEnvironment, runPythonModule } from '../stack/python.mjs';
import { runScript } from '../stack/setupError.mjs';

runScript(async () => {
  checkVirtualEnvironment();
  await runPythonModule(['porchlight', 'export-openapi']);
  const types = await generateTypes(
    pathToFileURL(path.join(SERVER_DIRECTORY, 'openapi.json')),
  );
  await writeFile(
    path.join(PROJECT_DIRECTORY, 'src/api/schema.d.ts'),
    COMMENT_HEADER + astToString(types),
  );
});
