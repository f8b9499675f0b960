import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { runScript } from './runScript';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/api/schema.generated.ts';

interface GeneratedFile {
  path: string;
  content: string;
}

function generateDocument(): string {
  return execFileSync('poetry', ['-C', 'server', 'run', 'tidemark', 'openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function generateTypes(document: string): Promise<string> {
  // A request may omit a field that has a default, so such a field stays optional.
  const syntaxTree = await openapiTS(document, { defaultNonNullable: false });
  const prettierOptions = await resolveConfig(TYPES_PATH);
  return format(COMMENT_HEADER + astToString(syntaxTree), {
    ...prettierOptions,
    filepath: TYPES_PATH,
  });
}

function isStale({ path, content }: GeneratedFile): boolean {
  return !existsSync(path) || readFileSync(path, 'utf8') !== content;
}

function checkFiles(files: GeneratedFile[]): void {
  const problems = files
    .filter(isStale)
    .map(({ path }) => `${path} is out of date. Run \`npm run generate\`.`);
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  console.log('The generated API files are up to date.');
}

function writeFiles(files: GeneratedFile[]): void {
  for (const { path, content } of files) {
    writeFileSync(path, content);
    console.log(`Wrote ${path}`);
  }
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const document = generateDocument();
  const files = [
    { path: DOCUMENT_PATH, content: document },
    { path: TYPES_PATH, content: await generateTypes(document) },
  ];
  if (options.check) {
    checkFiles(files);
  } else {
    writeFiles(files);
  }
});
