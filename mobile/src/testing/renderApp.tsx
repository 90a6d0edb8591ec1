import { standIn, TOKEN, USER } from './standIn';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Points axios and the file system's downloads at the stand-in. */
function connect(shop) {
  const { AxiosError } = require('axios');
  require('../services/http').http.defaults.adapter = async (config) => {
    if (!device.online) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const call = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
    };
    const data = await shop
      .answer(call)
      .catch((response) =>
        Promise.reject(new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response)),
      );
    return { status: data === null ? 204 : 200, data, config, headers: {} };
  };

  const { File, Paths } = require('expo-file-system');
  File.downloadFileAsync = async (url, file, { headers }) => {
    if (!device.online) throw new Error('Unable to download a file: offline');
    file.write(
      await shop
        .answer({ route: `GET ${url}`, headers })
        .catch(({ status }) => Promise.reject(new Error(`response has status: ${status}`))),
    );
  };
  require('expo-asset').Asset.prototype.downloadAsync = async function () {
    const file = new File(Paths.cache, 'asset');
    file.write('asset');
    return Object.assign(this, { downloaded: true, localUri: file.uri });
  };
}

/**
 * Launches the whole app, as if by a link to `path`, or by its icon when `path` is null. Every launch
 * loads the code afresh, so after `restart()` only what was stored on the device remains.
 * Timers are fake: `findBy…` and `wait(ms)` move them on.
 */
export async function renderApp(path, { signedIn = true, shop = standIn(), seed = (_shop) => {} } = {}) {
  device.quit?.();
  jest.resetModules();
  device.launchUrl = path && `yarnshop:/${path}`;
  require('react-native').Linking.getInitialURL = async () => device.launchUrl;
  require('react-native').Dimensions.set({ window: PHONE, screen: PHONE });
  seed(shop);
  connect(shop);
  if (signedIn) await require('../stores/session').beginSession({ token: TOKEN, user: USER });

  const {
    act,
    cleanup,
    configure,
    fireEvent,
    render,
    waitFor,
    within,
  } = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  configure({ asyncUtilTimeout: 5_000 });
  const screen = render(require('react').createElement(require('../App').App));
  const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
  device.quit = () => {
    cleanup();
    jest.clearAllTimers();
    device.networkListeners.clear();
  };
  await wait(50);

  return {
    screen,
    shop,
    fireEvent,
    waitFor,
    within,
    wait,
    /** Waits for an element (a `findBy…` promise or a test id), presses it and lets what follows settle. */
    async press(target, touch = {}) {
      fireEvent.press(await (typeof target === 'string' ? screen.findByTestId(target) : target), {
        nativeEvent: touch,
      });
      await wait();
    },
    async type(testId, text) {
      fireEvent.changeText(await screen.findByTestId(testId), text);
      await wait();
    },
    async setOnline(online) {
      device.online = online;
      await act(async () => device.networkListeners.forEach((listener) => listener({ isConnected: online })));
    },
    /** Force-quits and opens the app again. */
    restart: (nextPath = null) => renderApp(nextPath, { signedIn: false, shop }),
  };
}
