import { execSync } from 'node:child_process';

const GENERATED_PATHS = 'server/openapi.json "src/**/generated/**"';

function readGeneratedState(): string {
  const options = { encoding: 'utf8', maxBuffer: Infinity } as const;
  return (
    execSync(`git diff -- ${GENERATED_PATHS}`, options) +
    execSync(`git ls-files --others -- ${GENERATED_PATHS}`, options)
  );
}

const stateBefore = readGeneratedState();
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] });
if (readGeneratedState() !== stateBefore) {
  console.error('Generated files were out of date and have been regenerated. Commit the changes.');
  process.exit(1);
}
console.log('Generated files are current.');
