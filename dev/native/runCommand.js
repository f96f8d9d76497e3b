const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Runs `file` in the project directory and returns its stdout. Throws on a nonzero exit code. */
function runCommand(file, args) {
  try {
    return execFileSync(file, args, {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } catch (error) {
    // error.message includes stderr, but codegen and Metro report failures on stdout.
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

/** Runs a Node script of the react-native package. */
function runReactNativeScript(scriptPath, args) {
  return runCommand(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, scriptPath), ...args]);
}

module.exports = { PROJECT_DIRECTORY, runCommand, runReactNativeScript };
