import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/projectDirectory';

interface LockedPackage {
  dependencies?: Record<string, string>;
}

/** Dependencies of shipped packages that run only at build time, in development or on the web. */
const unshippedPatterns = [
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^babel-/,
  /^@expo\/(cli|config|devtools|env|fingerprint|image-utils|local-build|log-box|metro|plist)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^expo-(dev-client|modules-autolinking)$/,
  /^react-(devtools-core|refresh)$/,
  /^react-native-skia-(android|apple)/,
  /^(commander|comment-json|convert-source-map|hermes-compiler|lightningcss|metro-source-map)$/,
  /^(barcode-detector|canvaskit-wasm|fontfaceobserver|tinyglobby|ua-parser-js|ws|xml2js|yargs)$/,
];

/** Node's resolution: the nearest `node_modules` at or above `parentPath` that holds `name`. */
function resolvePackagePath(
  packages: Record<string, LockedPackage>,
  parentPath: string,
  name: string,
): string {
  const candidate = path.posix.join(parentPath, 'node_modules', name);
  if (candidate in packages) return candidate;
  if (parentPath === '') throw new Error(`package-lock.json has no entry for ${name}`);
  return resolvePackagePath(
    packages,
    parentPath.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''),
    name,
  );
}

/** The directories, relative to the project, of the production dependencies and of theirs. */
export function listShippedPackages(): string[] {
  const lockText = readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockText) as { packages: Record<string, LockedPackage> };
  // Iteration also visits the paths that it adds.
  const packagePaths = new Set(['']);
  for (const packagePath of packagePaths) {
    for (const name of Object.keys(packages[packagePath].dependencies ?? {})) {
      if (unshippedPatterns.some((pattern) => pattern.test(name))) continue;
      packagePaths.add(resolvePackagePath(packages, packagePath, name));
    }
  }
  return [...packagePaths].slice(1);
}
