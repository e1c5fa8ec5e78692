module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [require.resolve('expo/internal/babel-preset')],
    // Turns imports from Paper's index into imports of single components.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
