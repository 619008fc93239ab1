// Jest loads the whole app again for each test file, so the suites in ./screens share this one.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import './support/app';
import { restartServer } from './support/server';

const SUITE_DIRECTORY = path.join(__dirname, 'screens');

for (const fileName of readdirSync(SUITE_DIRECTORY)) {
  describe(path.basename(fileName, '.suite.tsx'), () => {
    beforeAll(restartServer);
    jest.requireActual(path.join(SUITE_DIRECTORY, fileName));
  });
}
