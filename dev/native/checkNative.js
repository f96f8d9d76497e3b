// Runs the steps of a release build that need no platform SDK. It compiles no native code.
const fs = require('node:fs');
const path = require('node:path');
const { checkAutolinking, checkCodegen } = require('./checkLibraries');
const { checkReleaseBundle } = require('./checkReleaseBundle');
const { PROJECT_DIRECTORY } = require('./runCommand');

const PLATFORMS = ['android', 'ios'];

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'native', platform);
  fs.rmSync(outputDirectory, { force: true, recursive: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
  console.log(`${platform} codegen: ${checkCodegen(platform, outputDirectory)}`);
  console.log(`${platform} release bundle: ${checkReleaseBundle(platform, outputDirectory)}`);
}
