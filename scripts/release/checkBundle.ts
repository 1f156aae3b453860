import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { printReport, runCommand } from '../support/command';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { findBundleViolations } from './findBundleViolations';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function exportProductionBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platformOptions, ...options],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkPlatform(outputDirectory: string, platform: string): Record<string, number> {
  const readText = (file: string): string => readFileSync(path.join(outputDirectory, file), 'utf8');
  const getKilobytes = (files: string[]): number =>
    Math.round(
      files.reduce((sum, file) => sum + statSync(path.join(outputDirectory, file)).size, 0) / 1024,
    );

  const metadata = JSON.parse(readText('metadata.json')) as ExportMetadata;
  const { bundle, assets } = metadata.fileMetadata[platform];
  const listAssets = (extension: string): string[] =>
    assets.filter(({ ext }) => ext === extension).map((asset) => asset.path);

  const violations = findBundleViolations({
    code: readText(bundle),
    sourcePaths: (JSON.parse(readText(`${bundle}.map`)) as { sources: string[] }).sources,
    fontCount: listAssets('ttf').length,
  });
  if (violations.length > 0) throw new Error(`The ${platform} bundle has ${violations.join('; ')}`);

  return {
    [`${platform}ScriptKilobytes`]: getKilobytes([bundle]),
    [`${platform}ModelKilobytes`]: getKilobytes(listAssets('onnx')),
    [`${platform}FontKilobytes`]: getKilobytes(listAssets('ttf')),
    [`${platform}AssetKilobytes`]: getKilobytes(assets.map((asset) => asset.path)),
  };
}

runCommand(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sigilo-export-'));
  try {
    exportProductionBundles(outputDirectory);
    const figures = PLATFORMS.flatMap((platform) =>
      Object.entries(checkPlatform(outputDirectory, platform)),
    );
    printReport(Object.fromEntries(figures));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
