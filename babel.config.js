module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    // Metro understands import(); Jest needs it turned into require().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
