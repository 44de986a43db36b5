module.exports = {
  ignoreBinaries: ['poetry'],
  workspaces: {
    '.': { entry: ['e2e/**/*.{spec,screenshots}.js'] },
    mobile: {
      entry: ['dev/index.js', 'dev/metro.config.js', 'plugins/*.js'],
      ignore: ['types/**'],
    },
  },
};
