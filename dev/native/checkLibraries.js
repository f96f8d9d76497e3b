const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { PROJECT_DIRECTORY, runReactNativeScript } = require('./runCommand');

function getPackageDirectory(packageName) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** The dependencies with native code, identified by a podspec. */
function listNativePackages() {
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      fs.readdirSync(getPackageDirectory(packageName)).some(name => name.endsWith('.podspec')),
  );
}

/** Checks the configuration from which Gradle and CocoaPods link the libraries. */
function checkAutolinking(platform) {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config', '--platform', platform]));
  assert.ok(config.project[platform], `No ${platform} project was found`);

  const packageNames = listNativePackages();
  for (const packageName of packageNames) {
    assert.ok(
      config.dependencies[packageName]?.platforms[platform],
      `${packageName} is not autolinked on ${platform}`,
    );
  }
  return `${packageNames.length} libraries`;
}

/** Generates the native interfaces of every library that has a New Architecture specification. */
function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);

  const generatedPaths = fs.readdirSync(codegenDirectory, { recursive: true });
  const specNames = listNativePackages()
    .map(packageName => require(path.join(getPackageDirectory(packageName), 'package.json')))
    .flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
  for (const specName of specNames) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `Codegen produced no ${platform} file for ${specName}`,
    );
  }
  return `${specNames.length} specifications`;
}

module.exports = { checkAutolinking, checkCodegen };
