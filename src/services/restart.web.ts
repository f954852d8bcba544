import type * as Native from './restart';

export const hasRestarted: typeof Native.hasRestarted = () => false;

// A full load, which also mends a script that failed to arrive or belongs to an older release.
export const restartAtHome: typeof Native.restartAtHome = () => window.location.assign('/');
