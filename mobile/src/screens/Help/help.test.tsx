import { renderApp } from '../../testing/renderApp';

test('Help keeps its details offline, and offers the number to copy when dialling fails', async () => {
  let app = await renderApp('/help', { signedIn: false });
  await app.screen.findByText('Weekdays, 9 to 5');
  await app.wait(2_000);
  await app.setOnline(false);
  app = await app.restart('/help');

  const { openURL } = require('expo-linking');
  openURL.mockRejectedValueOnce(new Error('No dialler'));
  await app.press(app.screen.findByText('Call us'));
  expect(openURL).toHaveBeenCalledWith('tel:5555550100');
  await app.screen.findByText(/cannot open that/);
  await app.press(app.screen.findByLabelText('Copy (555) 555-0100'));
  expect(require('expo-clipboard').setStringAsync).toHaveBeenCalledWith('(555) 555-0100');
});
