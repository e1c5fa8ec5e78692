import { addDays, localDate } from '@shift/domain/calendar';
import { spanAt } from '@shift/domain/roster/shift';
import { completion, startModelServer } from '../backend/test/support/model';
import { startWeatherServer } from '../backend/test/support/weather';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';

test('an employee asks about the roster, and finds the chat again, also without a signal', async ({
  world,
  open,
}) => {
  const owner = await world.business();
  const mira = await world.hire(owner);
  const date = addDays(localDate(world.clock.now(), 'Europe/Berlin'), 2);
  await owner.call('POST /shifts', {
    body: {
      memberId: mira.id,
      roleLabel: 'Bar',
      ...spanAt({ date, start: '17:00', end: '22:00' }, 'Europe/Berlin'),
    },
  });
  const page = await open(mira, '/assistant');
  const chat = page.getByRole('log');
  const question = field(page, 'Your question');
  await expect(page.getByText('without a language model')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'When is my next shift?').click();
  await expect(chat).toContainText(/Your next shift:.* 17:00 – 22:00 · Bar/);
  for (const [typed, answer] of [
    [`How many hours on ${date}?`, '5 h, with breaks taken off'],
    ['When am I off?', 'Your days without a shift'],
    ['Where are the <b>napkins</b>?', 'I did not understand that.'],
  ]) {
    await question.fill(typed);
    await button(page, 'Send').click();
    await expect(chat.getByText(answer)).toBeInViewport();
    await expect(chat.getByText(typed)).toHaveCount(1);
  }

  await page.reload();
  await expect(chat.getByText('I did not understand that.')).toBeInViewport();

  await page.context().setOffline(true);
  await question.fill('And tomorrow?');
  await question.press('Enter');
  await expect(page.getByText('No connection. Try again when you have a signal.')).toBeVisible();
  await expect(question).toHaveValue('And tomorrow?');
  await expect(question).toBeFocused();
  await expect(chat).toContainText('Your next shift');
});

test('when the model fails, the chat says so and keeps the question for another try', async ({
  world,
  open,
}) => {
  const model = await startModelServer(null);
  world.server.settings = { ...world.server.settings, ASSISTANT_URL: model.url };
  const page = await open(await world.business(), '/assistant');
  await expect(page.getByText('A language model writes the answers.')).toBeVisible();

  await field(page, 'Your question').fill('When do I work?');
  await button(page, 'Send').click();
  await expect(page.getByText('Assistant unavailable, try later.')).toBeVisible();

  model.respond = () => completion('You have no shifts yet.');
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toHaveText('When do I work?You have no shifts yet.');
  await expect(page.getByText('Assistant unavailable, try later.')).toBeHidden();
  await model.stop();
});

test('Home shows a dash without weather, and with it the week and its source', async ({ world, open }) => {
  const page = await open(await world.hire(await world.business()));
  await expect(page.getByRole('img', { name: 'Weather unavailable' })).toContainText('–');

  const meteo = await startWeatherServer();
  world.server.settings = { ...world.server.settings, WEATHER_URL: meteo.url };
  await page.reload();
  await button(page, /4°/).click();

  const forecast = page.getByRole('dialog');
  await expect(forecast).toContainText('3° to 9°');
  await expect(button(forecast, /Weather data by Open-Meteo/)).toBeVisible();
  await meteo.stop();
});
