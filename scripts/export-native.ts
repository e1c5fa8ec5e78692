import { execSync } from 'node:child_process';

// Bundling for the phones catches imports that only the web accepts. Nothing runs the result.
execSync('npx expo export -p ios -p android --no-bytecode --no-minify --output-dir .expo/native-export', {
  cwd: 'frontend',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
