/** Fails when a dependency that has native code is not linked on both Android and iOS. */
const {execSync} = require('node:child_process');
const fs = require('node:fs');
const {dependencies} = require('../package.json');

const config = JSON.parse(
  execSync('npx react-native config', {encoding: 'utf8'}),
);
const nativeLibraryNames = Object.keys(dependencies).filter(name =>
  fs.existsSync(`node_modules/${name}/android`),
);
const errors = nativeLibraryNames.flatMap(name =>
  ['android', 'ios']
    .filter(platform => !config.dependencies[name]?.platforms[platform])
    .map(platform => `${name} is not linked on ${platform}`),
);

errors.forEach(error => console.error(error));
console.log(
  `${nativeLibraryNames.length} native libraries checked, ${errors.length} errors`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
