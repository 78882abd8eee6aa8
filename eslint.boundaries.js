const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer imports only the layers after it. Directories in one layer do not import each other. */
const APP_LAYERS = [
  ['navigation'],
  ['features'],
  ['entities'],
  ['session'],
  ['components', 'sync'],
  ['store', 'api', 'theme', 'i18n'],
  ['platform'],
];

const layerZones = APP_LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap(directory =>
    APP_LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter(other => other !== directory)
      .map(other => ({ target: `src/${directory}`, from: `src/${other}` })),
  ),
);

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature navigates to another by route name, and shares code through src/entities.',
}));

const packageZones = [
  { target: ['index.js', 'src', 'domain', 'server'], from: ['dev', 'test', 'e2e', 'bench'] },
  { target: ['src', 'domain'], from: 'server' },
  { target: ['server', 'domain'], from: 'src' },
  { target: 'src/!(platform)/**', from: 'src/platform/native' },
];

module.exports = { IMPORT_ZONES: [...layerZones, ...featureZones, ...packageZones] };
