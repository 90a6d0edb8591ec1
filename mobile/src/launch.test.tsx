import { renderApp } from './testing/renderApp';

async function closeInProject() {
  const app = await renderApp('/library/test-hat');
  await app.press('start-project');
  await app.press((await app.screen.findAllByTestId('size-option'))[1]);
  await app.press('start-project-confirm');
  await app.press('counter-add');
  return app;
}

test('a cold start shows the last project’s instruction while the shop never answers', async () => {
  const { shop, restart } = await closeInProject();
  shop.answer = () => new Promise(() => {});
  const { screen } = await restart();
  expect(screen.getByTestId('instruction')).toBeOnTheScreen();
  expect(screen.getByTestId('counter-value')).toHaveTextContent('1');
});

test('mounted anew, as Android does, the app starts nothing twice and follows a link that is slow to come', async () => {
  const app = await closeInProject();
  app.screen.unmount();
  require('expo-constants').default.linkingUri = 'yarnshop://';
  require('react-native').Linking.getInitialURL = () =>
    new Promise((resolve) => setTimeout(resolve, 400, 'yarnshop://library'));
  const { App } = require('./App');
  const screen = require('@testing-library/react-native/pure').render(require('react').createElement(App));
  expect(await screen.findByTestId('library-item')).toBeOnTheScreen();
  expect(device.networkListeners.size).toBe(1);
});
