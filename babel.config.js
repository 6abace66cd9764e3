module.exports = (api) => {
  // Jest cannot run import() by itself.
  return { presets: ['babel-preset-expo'], plugins: api.env('test') ? ['dynamic-import-node'] : [] };
};
