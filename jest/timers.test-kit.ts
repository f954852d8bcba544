// The app's cache keeps timers for a minute, which would hold the run open.
const { setTimeout } = globalThis;
const timers = [];

globalThis.setTimeout = (...args) => timers[timers.push(setTimeout(...args)) - 1];
afterAll(() => timers.forEach(clearTimeout));
