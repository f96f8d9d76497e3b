const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { devDependencies } = require('../../package.json');
const { PROJECT_DIRECTORY, runCommand, runReactNativeScript } = require('./runCommand');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_DIRECTORIES = [
  'bench',
  'dev',
  'test',
  ...Object.keys(devDependencies).map(packageName => `node_modules/${packageName}`),
].map(directory => path.join(PROJECT_DIRECTORY, directory, path.sep));

function isDevelopmentModule(modulePath) {
  return DEVELOPMENT_DIRECTORIES.some(directory => modulePath.startsWith(directory));
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

/** Bundles and compiles the app as a release build does, and rejects development modules in it. */
function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  // The next assertion is meaningful only while the source map holds absolute paths.
  assert.ok(sources.includes(path.join(PROJECT_DIRECTORY, 'App.js')), 'App.js is not in sources');
  assert.deepEqual(sources.filter(isDevelopmentModule), []);

  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of bytecode`;
}

module.exports = { checkReleaseBundle };
