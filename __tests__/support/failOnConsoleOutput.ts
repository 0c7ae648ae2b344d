import { format } from 'node:util';

// A test that expects a warning replaces the method: jest.spyOn(console, 'warn').mockImplementation().

const messages: string[] = [];

function recordMessage(...args: unknown[]) {
  messages.push(new Error(format(...args)).stack!);
}

function recordConsoleOutput() {
  console.error = recordMessage;
  console.warn = recordMessage;
}

// The first call covers the imports of the test file.
recordConsoleOutput();
beforeEach(recordConsoleOutput);

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console.error or console.warn:\n\n${output}`);
});
