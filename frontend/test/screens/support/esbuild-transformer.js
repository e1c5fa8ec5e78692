const { transformSync } = require('esbuild');

exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: path,
    sourcemap: true,
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
