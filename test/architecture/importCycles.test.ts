import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Maps each file of `layer` to the files that it imports, type-only imports included. */
function readImportGraph(layer) {
  const directory = path.join(SOURCE_DIRECTORY, layer);
  const removeExtension = filePath => filePath.replace(/\.tsx?$/, '');
  const entries = readdirSync(directory, { recursive: true })
    .filter(filePath => /\.tsx?$/.test(filePath))
    .map(filePath => {
      const source = readFileSync(path.join(directory, filePath), 'utf8');
      const importedModules = Array.from(source.matchAll(/from '(\.[^']*)'/g), ([, specifier]) =>
        path.join(path.dirname(filePath), specifier),
      );
      return [removeExtension(filePath), importedModules];
    });
  return new Map(entries);
}

/** A depth-first search. Returns cycles such as "a -> b -> a". */
function findCycles(graph) {
  const visitedModules = new Set();

  function visitModule(moduleName, ancestors) {
    if (ancestors.includes(moduleName)) {
      return [...ancestors.slice(ancestors.indexOf(moduleName)), moduleName].join(' -> ');
    }
    if (visitedModules.has(moduleName) || !graph.has(moduleName)) {
      return [];
    }
    visitedModules.add(moduleName);
    return graph.get(moduleName).flatMap(name => visitModule(name, [...ancestors, moduleName]));
  }

  return [...graph.keys()].flatMap(moduleName => visitModule(moduleName, []));
}

it.each(['domain', 'templates', 'storage', 'export', 'services', 'redux'])(
  'src/%s has no import cycle',
  layer => {
    expect(findCycles(readImportGraph(layer))).toEqual([]);
  },
);

it('reports a cycle that is added to the graph', () => {
  const graph = readImportGraph('domain');

  graph.get('time/deviceZone').push('time/timestamp');

  expect(findCycles(graph)).toEqual([expect.stringContaining('time/deviceZone -> time/timestamp')]);
});
