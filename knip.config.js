module.exports = {
  ignoreBinaries: ['poetry'],
  workspaces: {
    '.': { entry: ['scripts/e2e-servers.mjs', 'e2e/**/*.{spec,screenshots}.js'] },
    mobile: {
      entry: ['dev/index.js', 'dev/metro.config.js', 'plugins/*.js'],
      ignore: ['types/**'],
    },
  },
};
