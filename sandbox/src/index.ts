export { seedDemo } from './demo';
export { startSandbox, type Sandbox } from './sandbox';
