// Fails if files or directories import each other in a cycle. Type imports count; tests do not.
import { readFileSync } from 'node:fs';
import { posix, relative, sep } from 'node:path';

import ts from 'typescript';

interface Import {
  importerPath: string;
  importedPath: string;
}

/** Maps each node to its successors, with one import that causes the edge. */
type Graph = Map<string, Map<string, Import>>;

/** Matches a checked source file, such as "src/ui/Button.tsx". */
const CHECKED_PATH_PATTERN = /^(src|webview|share-page)\//;

function toProjectPath(absolutePath: string): string {
  return relative('.', absolutePath).replaceAll(sep, '/');
}

function listImports(): Import[] {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const cache = ts.createModuleResolutionCache(process.cwd(), (path) => path, options);

  return fileNames
    .filter((fileName) => CHECKED_PATH_PATTERN.test(toProjectPath(fileName)))
    .flatMap((fileName) =>
      ts.preProcessFile(readFileSync(fileName, 'utf8')).importedFiles.map((specifier) => {
        const result = ts.resolveModuleName(specifier.fileName, fileName, options, ts.sys, cache);
        return {
          importerPath: toProjectPath(fileName),
          importedPath: toProjectPath(result.resolvedModule?.resolvedFileName ?? '.'),
        };
      }),
    )
    .filter(({ importedPath }) => CHECKED_PATH_PATTERN.test(importedPath));
}

/**
 * Returns the outermost directory of `path` that does not contain `otherPath`. If there is none,
 * returns "<directory>/*", which stands for the files that are directly in the directory of `path`.
 */
function getDirectoryNode(path: string, otherPath: string): string {
  const segments = posix.dirname(path).split('/');
  const otherSegments = posix.dirname(otherPath).split('/');
  const index = segments.findIndex((segment, depth) => segment !== otherSegments[depth]);
  return (index === -1 ? [...segments, '*'] : segments.slice(0, index + 1)).join('/');
}

function createGraph(imports: Import[]): Graph {
  const graph: Graph = new Map();
  for (const edge of imports) {
    const { importerPath, importedPath } = edge;
    const isSameDirectory = posix.dirname(importerPath) === posix.dirname(importedPath);
    const source = isSameDirectory ? importerPath : getDirectoryNode(importerPath, importedPath);
    const target = isSameDirectory ? importedPath : getDirectoryNode(importedPath, importerPath);
    graph.set(source, (graph.get(source) ?? new Map()).set(target, edge));
  }
  return graph;
}

/** Returns the imports along a shortest cycle through `start`, by breadth-first search. */
function findCycle(graph: Graph, start: string): Import[] | undefined {
  const pathsByNode = new Map<string, Import[]>([[start, []]]);
  for (const [node, path] of pathsByNode) {
    for (const [successor, edge] of graph.get(node) ?? []) {
      if (successor === start) return [...path, edge];
      if (!pathsByNode.has(successor)) pathsByNode.set(successor, [...path, edge]);
    }
  }
  return undefined;
}

const importGraph = createGraph(listImports());
for (const node of importGraph.keys()) {
  const cycle = findCycle(importGraph, node);
  if (!cycle) continue;
  console.error(`${node} is in an import cycle:`);
  for (const { importerPath, importedPath } of cycle)
    console.error(`  ${importerPath} imports ${importedPath}`);
  process.exitCode = 1;
}
