import { format } from 'node:util';

let consoleMessages = [];

// A warning or an error on the console fails the test that caused it.
beforeEach(() => {
  jest.clearAllMocks();
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(new Error(format(...args)));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) throw consoleMessages[0];
});
