/** Every call that the real library made to its native side, as `[method, ...arguments]`. */
export const bugsnagCalls = [];

const callsTo = name => bugsnagCalls.filter(([method]) => method === name).map(([, first]) => first);
export const crashReports = () => callsTo('dispatch');

const ANSWERS = {
  // Every kind of breadcrumb is on, so that our JavaScript alone has to keep them out.
  configure: () => ({ apiKey: '0'.repeat(32), enabledBreadcrumbTypes: null, autoTrackSessions: false }),
  getPayloadInfo: () => ({
    app: {},
    device: { id: 'id-of-this-device' },
    threads: [],
    breadcrumbs: callsTo('leaveBreadcrumb'),
  }),
};

export const nativeBugsnag = new Proxy(
  {},
  {
    get:
      (_target, method) =>
      (...args) => {
        bugsnagCalls.push(JSON.parse(JSON.stringify([method, ...args])));
        return ANSWERS[method]?.();
      },
  },
);
