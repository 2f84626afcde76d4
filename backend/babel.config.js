module.exports = {
  presets: [['@babel/preset-env', { targets: { node: '20.20' } }]],
  plugins: [
    ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
    '@babel/plugin-transform-class-properties',
  ],
};
