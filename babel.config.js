const forHermes = { unstable_transformProfile: 'hermes-stable' };

// As Metro compiles for a phone, where a screen loads when it is first opened.
const forJest = {
  presets: [['babel-preset-expo', forHermes]],
  overrides: [
    {
      test: 'src/navigation/areas',
      presets: [['babel-preset-expo', { ...forHermes, lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? forJest : { presets: ['babel-preset-expo'] });
