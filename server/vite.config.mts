import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Bundling inlines the contract workspace, which has no build of its own.
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/inference-worker.ts', 'src/heic-worker.ts', 'src/pdf-worker.ts'],
      // A flat dist/ keeps `__dirname` one level below the server's root in every chunk.
      output: { format: 'cjs', entryFileNames: '[name].js', chunkFileNames: '[name]-[hash].js' },
    },
  },
  test: {
    include: ['{src,test,evaluation}/**/*.test.ts'],
    // Worker threads inherit these arguments, and need the hook to load TypeScript.
    execArgv: ['--require', '@swc-node/register'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
