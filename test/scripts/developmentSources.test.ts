import path from 'node:path';
import { findDevelopmentSources } from '../../scripts/developmentSources';
import { PROJECT_DIRECTORY } from '../../scripts/nodeTools';

it.each(['dev/index.tsx', 'test/fakes/memoryRepository.ts', 'forms/buildForms.ts'])(
  'reports %s',
  relativePath => {
    const sourcePaths = [path.join(PROJECT_DIRECTORY, relativePath)];

    expect(findDevelopmentSources(sourcePaths)).toEqual(sourcePaths);
  },
);

it.each(['index.js', 'device.ts', 'src/assets/forms/PAR.json', 'node_modules/a/dev/index.js'])(
  'accepts %s',
  relativePath => {
    expect(findDevelopmentSources([path.join(PROJECT_DIRECTORY, relativePath)])).toEqual([]);
  },
);
