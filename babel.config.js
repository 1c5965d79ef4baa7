module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // zod re-exports its messages in sixty languages, which inline requires cannot put off.
      { lazyImports: (name) => name.includes('/locales/') },
    ],
  ],
};
