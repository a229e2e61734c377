module.exports = api => {
  api.cache.using(() => process.env.CARGO_TRACKER_SERVER);
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['CARGO_TRACKER_SERVER'] },
      ],
    ],
  };
};
