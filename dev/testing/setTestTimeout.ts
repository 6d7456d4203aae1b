// Longer than the timeout of waitUntil, whose error names the condition. Jest ignores testTimeout inside a project.
jest.setTimeout(30_000);
